import type { ReactNode } from 'react';
import { ProjectFilter } from '@/components/Filters';
import { Page } from '@/components/Page';
import { TabLinks } from '@/components/TabLinks';
import { useFilter } from '@/hooks/useFilter';
import { pathWith } from '@/lib/paths';

/** The heading and tabs of the three timecard pages. The project and week carry from tab to tab. */
export function TimecardsFrame({ children }: { children: ReactNode }) {
  const [project] = useFilter('project');
  const [week] = useFilter('week');
  const [from] = useFilter('from');
  const [to] = useFilter('to');

  // Week leaves a typed pay period behind, so that the export follows the week chosen there.
  const tabs = [
    { to: pathWith('/timecards', { project, week }), label: 'Week' },
    { to: pathWith('/timecards/cards', { project, week, from, to }), label: 'Cards' },
    { to: pathWith('/timecards/payroll', { project, week, from, to }), label: 'Payroll export' },
  ];

  return (
    <Page
      title="Timecards"
      subtitle="The crews’ hours, from approval to payroll."
      actions={<ProjectFilter />}
    >
      <TabLinks label="Timecards" tabs={tabs} />
      {children}
    </Page>
  );
}
