import { View } from 'react-native';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { SyncPill } from '@/components/sync/SyncPill';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useOpenUnsent } from '@/hooks/useOpenUnsent';
import { useUnsentList } from '@/hooks/useSync';
import type { Unsent } from '@/lib/sync/unsent';

const INTENT_LABELS = { save: 'Draft', submit: 'Submitted', delete: 'Deleted draft' };

function summaryOf({ intent, state, problem }: Unsent): string {
  if (state === 'error') return INTENT_LABELS[intent];
  return `${INTENT_LABELS[intent]} · ${problem ?? 'Waiting for a connection'}`;
}

export function UnsentSection() {
  const unsent = useUnsentList();
  const open = useOpenUnsent();
  if (unsent.length === 0) return null;

  return (
    <Section title="Not synced yet">
      {unsent.map((entry) => (
        <View key={entry.recordId} className="gap-1">
          <Rows>
            <Row
              title={entry.title}
              summary={summaryOf(entry)}
              onPress={entry.intent === 'delete' ? undefined : () => open(entry)}
            >
              <SyncPill state={entry.state} />
            </Row>
          </Rows>
          {entry.state === 'error' && <SyncProblem recordId={entry.recordId} />}
        </View>
      ))}
    </Section>
  );
}
