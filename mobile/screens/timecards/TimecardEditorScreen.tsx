import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { EditorScreen } from '@/components/EditorScreen';
import { DateField } from '@/components/fields/DateField';
import { Gone } from '@/components/Gone';
import { RecoveredNotice } from '@/components/sync/RecoveredNotice';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { AlreadyEnteredNotice } from '@/components/timecards/AlreadyEnteredNotice';
import { CrewEditor } from '@/components/timecards/CrewEditor';
import { DecisionNotice } from '@/components/timecards/DecisionNotice';
import { SigningSheet } from '@/components/timecards/SigningSheet';
import { useAccount } from '@/context/AccountContext';
import { useProject } from '@/hooks/useProjects';
import { useTimecardEditor } from '@/hooks/useTimecardEditor';
import { useEarlierCostCodes, useTimecard } from '@/hooks/useTimecards';
import { blankTimecard } from '@/lib/timecards/drafts';
import type { LocalTimecard } from '@/lib/timecards/tables';

function Editor({ card }: { card: LocalTimecard }) {
  const { projectId } = card;
  const project = useProject(projectId);
  const earlierCodes = useEarlierCostCodes(card);
  const editor = useTimecardEditor(card);
  const signing = editor.signers.length > 0;

  return (
    <EditorScreen title="Timecard" subtitle={project?.name} editor={editor}>
      <SyncProblem recordId={card.id} />
      {card.recovered && <RecoveredNotice what="timecard" />}

      {/* A signer mustn't be able to read the others' hours behind the sheet. */}
      <View aria-hidden={signing} style={{ opacity: signing ? 0 : 1 }} className="gap-5">
        <DecisionNotice card={card} />
        <DateField
          label="Date"
          required
          value={editor.date}
          onChange={(date) => editor.change({ date })}
        />
        <AlreadyEnteredNotice cardId={card.id} date={editor.date} crew={editor.crew} />
        <CrewEditor projectId={projectId} editor={editor} earlierCodes={earlierCodes} />
      </View>

      {signing && (
        <SigningSheet
          projectId={projectId}
          date={editor.date}
          signers={editor.signers}
          onSigned={editor.keepSigned}
          onClose={editor.stopSigning}
        />
      )}
    </EditorScreen>
  );
}

export function NewTimecardScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const account = useAccount();
  const [blank] = useState(() => blankTimecard(account, route.params.projectId));

  return <Editor card={blank} />;
}

export function TimecardEditorScreen({ route }: StaticScreenProps<{ timecardId: string }>) {
  // The editor keeps the card as it opened, so that no sync can change it under the user's hands.
  const [opened] = useState(useTimecard(route.params.timecardId));

  return opened ? <Editor card={opened} /> : <Gone what="timecard" />;
}
