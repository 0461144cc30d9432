import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { ProjectFilter } from '@/components/ProjectFilter';
import { TabLinks } from '@/components/TabLinks';
import { useFilter } from '@/hooks/useFilter';
import { ticketListPath } from './paths';

export function TicketsFrame({ children }: { children: ReactNode }) {
  const [projectId] = useFilter('project');

  const tabs = [
    { to: projectId ? `/tickets?project=${projectId}` : '/tickets', label: 'Costs' },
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
