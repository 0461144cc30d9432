import type { ReactNode } from 'react';
import { ProjectFilter } from '@/components/Filters';
import { Page } from '@/components/Page';
import { TabLinks } from '@/components/TabLinks';
import { useFilter } from '@/hooks/useFilter';
import { pathWith, ticketListPath } from '@/lib/paths';

export function TicketsFrame({ children }: { children: ReactNode }) {
  const [projectId] = useFilter('project');

  const tabs = [
    { to: pathWith('/tickets', { project: projectId }), label: 'Costs' },
    { to: ticketListPath(projectId), label: 'Tickets' },
  ];

  return (
    <Page
      title="T&M tickets"
      subtitle="Extra work as the field writes it up, before markups."
      actions={<ProjectFilter />}
    >
      <TabLinks label="T&M tickets" tabs={tabs} />
      {children}
    </Page>
  );
}
