import { useNavigation } from '@react-navigation/native';
import { countOf } from '@triplicate/domain/values/text';
import { ClockArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';
import { useOwnTimecardCount } from '@/hooks/useTimecards';

function noteOf(rejected: number, drafts: number): string | undefined {
  if (rejected > 0) return `${rejected} rejected`;
  return drafts > 0 ? countOf(drafts, 'draft') : undefined;
}

export function TimecardsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const rejected = useOwnTimecardCount(projectId, 'rejected');
  const drafts = useOwnTimecardCount(projectId, 'draft');

  return (
    <Tile
      label="Timecards"
      art={ClockArt}
      note={noteOf(rejected, drafts)}
      onPress={() => navigation.navigate('Timecards', { projectId })}
    />
  );
}
