import { projectBadges, type Project } from '@triplicate/domain/projects/project';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';

function Line({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null;

  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color="secondary" />
      <Text variant="detail" color="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ProjectFacts({ project, large }: { project: Project; large?: boolean }) {
  return (
    <View className="gap-1">
      <View className="mb-2 flex-row flex-wrap gap-2">
        <Pill {...projectBadges[project.status]} />
        <Pill tone="grey" label={project.number} />
      </View>
      <Text role={large ? 'heading' : undefined} variant={large ? 'display' : 'heading'}>
        {project.name}
      </Text>
      <Line icon="business-outline" text={project.clientName} />
      <Line icon="location-outline" text={project.address} />
    </View>
  );
}
