import type { StaticScreenProps } from '@react-navigation/native';
import { decisionBadges, type Decision } from '@triplicate/domain/approvals/approval';
import { formTitle } from '@triplicate/domain/forms/form';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { RefusedDecisions } from '@/components/approvals/RefusedDecisions';
import { SealArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SyncPill } from '@/components/sync/SyncPill';
import { Tabs } from '@/components/Tabs';
import { useOwnApprovals, useRefusedDecisions } from '@/hooks/useApprovals';
import { useDetail } from '@/hooks/useDetail';
import { useProject } from '@/hooks/useProjects';

const TABS = ['Waiting', 'Decided'] as const;
type Tab = (typeof TABS)[number];

const DECISIONS: Record<Tab, Decision[]> = {
  Waiting: ['pending'],
  Decided: ['approved', 'rejected'],
};

const EMPTY = {
  Waiting: {
    title: 'Nothing is waiting on you',
    message: 'Forms that need your approval appear here.',
  },
  Decided: {
    title: 'No decisions yet',
    message: 'Forms that you approve or reject are kept here.',
  },
};

export function ApprovalsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const detail = useDetail();
  const project = useProject(projectId);
  const [tab, setTab] = useState<Tab>('Waiting');
  const list = useOwnApprovals(projectId, DECISIONS[tab]);
  const { refused } = useRefusedDecisions(projectId);

  return (
    <Screen title="Approvals" subtitle={project?.name}>
      {refused.length > 0 && (
        <ScrollView
          className="max-h-[40%] shrink-0 grow-0"
          contentContainerClassName="gap-3 px-4 py-2"
        >
          <RefusedDecisions projectId={projectId} />
        </ScrollView>
      )}
      <Tabs options={TABS} labelOf={(option) => option} value={tab} onChange={setTab} />
      <DatedList
        list={list}
        dateOf={({ at }) => localDateOf(new Date(at))}
        empty={<EmptyState art={SealArt} {...EMPTY[tab]} />}
        renderRow={({ form, formId, round, decision, syncState }) => (
          <Row
            title={formTitle(form)}
            summary={[form.authorName, form.summary].filter(Boolean).join(' · ')}
            selected={detail.shows(formId)}
            onPress={() => detail.open('Form', { formId })}
          >
            <Pill {...decisionBadges[decision]} />
            {round > 1 && <Pill tone="violet" label="Resubmitted" />}
            {decision !== 'pending' && <SyncPill state={syncState} />}
          </Row>
        )}
      />
    </Screen>
  );
}
