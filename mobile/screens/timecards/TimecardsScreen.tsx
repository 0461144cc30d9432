import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { LabourReport } from '@/components/timecards/LabourReport';
import { TimecardList } from '@/components/timecards/TimecardList';
import { useProject } from '@/hooks/useProjects';

const TABS = ['Cards', 'Labour'] as const;

export function TimecardsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Cards');

  return (
    <Screen title="Timecards" subtitle={project?.name}>
      <Tabs options={TABS} labelOf={(option) => option} value={tab} onChange={setTab} />
      {tab === 'Cards' ? (
        <TimecardList projectId={projectId} />
      ) : (
        <LabourReport projectId={projectId} />
      )}
    </Screen>
  );
}
