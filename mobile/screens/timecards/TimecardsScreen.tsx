import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { LabourReport } from '@/components/timecards/LabourReport';
import { TimecardList } from '@/components/timecards/TimecardList';
import { useProject } from '@/hooks/useProjects';
import { useWindowShape } from '@/hooks/useWindowShape';

const TABS = ['Cards', 'Labour'] as const;

export function TimecardsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Cards');
  // A tablet has the labour report beside the cards.
  const hasTabs = useWindowShape() !== 'tablet';

  return (
    <Screen title="Timecards" subtitle={project?.name}>
      {hasTabs && (
        <Tabs options={TABS} labelOf={(option) => option} value={tab} onChange={setTab} />
      )}
      {hasTabs && tab === 'Labour' ? (
        <LabourReport projectId={projectId} />
      ) : (
        <TimecardList projectId={projectId} />
      )}
    </Screen>
  );
}
