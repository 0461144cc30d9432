import { useNavigation } from '@react-navigation/native';
import { SealArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';
import { useWaitingCount } from '@/hooks/useApprovals';

export function ApprovalsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const waiting = useWaitingCount(projectId);

  return (
    <Tile
      label="Approvals"
      art={SealArt}
      note={waiting > 0 ? `${waiting} waiting` : undefined}
      onPress={() => navigation.navigate('Approvals', { projectId })}
    />
  );
}
