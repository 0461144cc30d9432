import type { Project } from '@triplicate/domain/projects/project';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useTeam } from '@/hooks/useProjects';

const SHOWN = 5;

export function TeamAvatars({ project }: { project: Project }) {
  const team = useTeam(project);
  if (team.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`Team of ${team.length}`}
      className="flex-row items-center pl-1"
    >
      {team.slice(0, SHOWN).map((person) => (
        <View key={person.id} className="-ml-1.5 rounded-full border-2 border-card">
          <Avatar name={person.name} />
        </View>
      ))}
      {team.length > SHOWN && (
        <Text variant="pill" color="secondary" className="ml-1">
          +{team.length - SHOWN}
        </Text>
      )}
    </View>
  );
}
