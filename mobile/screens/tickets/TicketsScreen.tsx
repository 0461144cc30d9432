import type { StaticScreenProps } from '@react-navigation/native';
import { ticketBadges } from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { TicketArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { TicketRow } from '@/components/tickets/TicketRow';
import { useProject } from '@/hooks/useProjects';
import { useStartTicket, useTicketList } from '@/hooks/useTickets';

const TABS = ['all', 'open', 'submitted', 'priced'] as const;

const EMPTY = {
  all: {
    title: 'No T&M tickets yet',
    message: 'Tap + to write up extra work on the day it is done.',
  },
  open: { title: 'No open tickets', message: 'A ticket stays here until its author submits it.' },
  submitted: {
    title: 'No submitted tickets',
    message: 'Submit a ticket, and it waits here to be priced.',
  },
  priced: {
    title: 'No priced tickets',
    message: 'Tickets move here once the office has priced them.',
  },
};

export function TicketsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const list = useTicketList({ projectId, status: tab === 'all' ? undefined : tab });
  const start = useStartTicket(projectId);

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
        empty={<EmptyState art={TicketArt} {...EMPTY[tab]} />}
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
      />
      {project?.status === 'active' && <FloatingButton label="New" onPress={start} />}
    </Screen>
  );
}
