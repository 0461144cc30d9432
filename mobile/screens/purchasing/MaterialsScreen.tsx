import type { StaticScreenProps } from '@react-navigation/native';
import { canSeeKind } from '@triplicate/domain/auth/access';
import { isBuyer } from '@triplicate/domain/purchasing/order';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { FloatingButton } from '@/components/FloatingButton';
import { Gone } from '@/components/Gone';
import { OrderList } from '@/components/purchasing/OrderList';
import { RequestList } from '@/components/purchasing/RequestList';
import { UnfinishedWork } from '@/components/purchasing/UnfinishedWork';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { useViewer } from '@/context/ViewerContext';
import { useDetail } from '@/hooks/useDetail';
import { useProject } from '@/hooks/useProjects';

const TABS = ['Orders', 'Requests'] as const;

export function MaterialsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const detail = useDetail();
  const viewer = useViewer();
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Orders');
  if (!canSeeKind(viewer, 'purchaseOrder')) return <Gone what="list" />;

  const newOrder = {
    label: 'New PO',
    onPress: () => detail.open('IssueOrder', { projectId }),
  };
  const newRequest = {
    label: 'New request',
    onPress() {
      setTab('Requests');
      detail.open('RequestEditor', { projectId });
    },
  };
  const mainAction = tab === 'Orders' && isBuyer(viewer) ? newOrder : newRequest;

  return (
    <Screen title="Materials" subtitle={project?.name}>
      <Tabs options={TABS} labelOf={(option) => option} value={tab} onChange={setTab} />
      <ScrollView
        className="max-h-[25%] shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 pb-1 pt-2"
      >
        <UnfinishedWork projectId={projectId} />
      </ScrollView>
      {tab === 'Orders' ? (
        <OrderList projectId={projectId} />
      ) : (
        <RequestList projectId={projectId} />
      )}
      {project?.status === 'active' && <FloatingButton {...mainAction} />}
    </Screen>
  );
}
