import type { ReactNode } from 'react';
import { ProjectFilter } from '@/components/Filters';
import { Page } from '@/components/Page';
import { TabLinks } from '@/components/TabLinks';
import { useFilter } from '@/hooks/useFilter';
import { pathWith } from '@/lib/paths';

const TABS = [
  { path: '/timecards', label: 'Week' },
  { path: '/timecards/cards', label: 'Cards' },
  { path: '/timecards/payroll', label: 'Payroll export' },
];

/** The heading and tabs of the three timecard pages. The project and week carry from tab to tab. */
export function TimecardsFrame({ children }: { children: ReactNode }) {
  const [project] = useFilter('project');
  const [week] = useFilter('week');

  return (
    <Page
      title="Timecards"
      subtitle="The crews’ hours, from approval to payroll."
      actions={<ProjectFilter />}
    >
      <TabLinks
        label="Timecards"
        tabs={TABS.map(({ path, label }) => ({ to: pathWith(path, { project, week }), label }))}
      />
      {children}
    </Page>
  );
}
