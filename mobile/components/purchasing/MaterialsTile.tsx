import { useNavigation } from '@react-navigation/native';
import { canSeeKind } from '@triplicate/domain/auth/access';
import { countOf } from '@triplicate/domain/values/text';
import { CrateArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';
import { useViewer } from '@/context/ViewerContext';
import { useOpenOrderCount } from '@/hooks/usePurchasing';

export function MaterialsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const openOrders = useOpenOrderCount(projectId);
  if (!canSeeKind(viewer, 'purchaseOrder')) return null;

  return (
    <Tile
      label="Materials"
      art={CrateArt}
      note={openOrders > 0 ? `${countOf(openOrders, 'order')} to come` : undefined}
      onPress={() => navigation.navigate('Materials', { projectId })}
    />
  );
}
