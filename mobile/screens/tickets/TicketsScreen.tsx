import type { StaticScreenProps } from '@react-navigation/native';
import { canSeeKind } from '@triplicate/domain/auth/access';
import { ticketBadges } from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { TicketArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyList } from '@/components/EmptyList';
import { FloatingButton } from '@/components/FloatingButton';
import { Gone } from '@/components/Gone';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { TicketRow } from '@/components/tickets/TicketRow';
import { useViewer } from '@/context/ViewerContext';
import { useDetail } from '@/hooks/useDetail';
import { useProject } from '@/hooks/useProjects';
import { useTicketList } from '@/hooks/useTickets';

const TABS = ['all', 'open', 'submitted', 'priced'] as const;

export function TicketsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const viewer = useViewer();
  const detail = useDetail();
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const list = useTicketList({ projectId, status: tab === 'all' ? undefined : tab });
  if (!canSeeKind(viewer, 'ticket')) return <Gone what="list" />;

  return (
    <Screen title="T&M tickets" subtitle={project?.name}>
      <Tabs
        options={TABS}
        labelOf={(option) => (option === 'all' ? 'All' : ticketBadges[option].label)}
        value={tab}
        onChange={setTab}
      />
      <DatedList
        list={list}
        dateOf={(ticket) => ticket.workDate}
        empty={
          <EmptyList
            projectId={projectId}
            art={TicketArt}
            what="T&M tickets"
            howToStart="Tap + to write up extra work on the day it is done."
            filtered={tab !== 'all'}
          />
        }
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
      />
      {project?.status === 'active' && (
        <FloatingButton label="New" onPress={() => detail.open('NewTicket', { projectId })} />
      )}
    </Screen>
  );
}
