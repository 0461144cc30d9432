import type { ReactNode } from 'react';
import { createSearchParams } from 'react-router';
import { Page } from '@/components/Page';
import { ProjectFilter } from '@/components/ProjectFilter';
import { TabLinks } from '@/components/TabLinks';
import { useFilter } from '@/hooks/useFilter';

const TABS = [
  { path: '/timecards', label: 'Week' },
  { path: '/timecards/cards', label: 'Cards' },
  { path: '/timecards/payroll', label: 'Payroll export' },
];

/** The heading and tabs of the three timecard pages. The project and week carry from tab to tab. */
export function TimecardsFrame({ children }: { children: ReactNode }) {
  const [project] = useFilter('project');
  const [week] = useFilter('week');
  const carried = createSearchParams({ project: project ?? [], week: week ?? [] });

  return (
    <Page title="Timecards" actions={<ProjectFilter />}>
      <TabLinks
        label="Timecards"
        tabs={TABS.map(({ path, label }) => ({ to: `${path}?${carried}`, label }))}
      />
      {children}
    </Page>
  );
}
