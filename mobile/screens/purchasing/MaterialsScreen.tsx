import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isBuyer } from '@triplicate/domain/purchasing/order';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { FloatingButton } from '@/components/FloatingButton';
import { OrderList } from '@/components/purchasing/OrderList';
import { RequestList } from '@/components/purchasing/RequestList';
import { UnfinishedWork } from '@/components/purchasing/UnfinishedWork';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { useViewer } from '@/context/ViewerContext';
import { useProject } from '@/hooks/useProjects';

const TABS = ['Orders', 'Requests'] as const;

export function MaterialsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const viewer = useViewer();
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Orders');

  const newOrder = {
    label: 'New PO',
    onPress: () => navigation.navigate('IssueOrder', { projectId }),
  };
  const newRequest = {
    label: 'New request',
    onPress() {
      setTab('Requests');
      navigation.navigate('RequestEditor', { projectId });
    },
  };
  const mainAction = tab === 'Orders' && isBuyer(viewer) ? newOrder : newRequest;

  return (
    <Screen title="Materials" subtitle={project?.name}>
      <Tabs options={TABS} labelOf={(option) => option} value={tab} onChange={setTab} />
      <ScrollView
        className="max-h-40 shrink-0 grow-0"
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
