import { useNavigation } from '@react-navigation/native';
import { canSeeKind } from '@triplicate/domain/auth/access';
import { TicketArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';
import { useViewer } from '@/context/ViewerContext';
import { useOpenTicketCount } from '@/hooks/useTickets';

export function TicketsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const openCount = useOpenTicketCount(projectId);
  if (!canSeeKind(viewer, 'ticket')) return null;

  return (
    <Tile
      label="T&M tickets"
      art={TicketArt}
      note={openCount > 0 ? `${openCount} open` : undefined}
      onPress={() => navigation.navigate('Tickets', { projectId })}
    />
  );
}
