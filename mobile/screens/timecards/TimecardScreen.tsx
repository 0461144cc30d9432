import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { flagBadges } from '@triplicate/domain/history/flags';
import { timecardDocument } from '@triplicate/domain/timecards/document';
import { isEditable, timecardBadges } from '@triplicate/domain/timecards/timecard';
import { formatDate } from '@triplicate/domain/values/dates';
import { Button } from '@/components/Button';
import { DocumentActions } from '@/components/documents/DocumentActions';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { Pill } from '@/components/Pill';
import { RecordStatus } from '@/components/RecordStatus';
import { ScrollScreen } from '@/components/ScrollScreen';
import { CrewList } from '@/components/timecards/CrewList';
import { DecisionNotice } from '@/components/timecards/DecisionNotice';
import { useViewer } from '@/context/ViewerContext';
import { useCanEdit } from '@/hooks/useCanEdit';
import { useProject } from '@/hooks/useProjects';
import { useTimecard } from '@/hooks/useTimecards';
import type { LocalTimecard } from '@/lib/timecards/tables';

function TimecardView({ card }: { card: LocalTimecard }) {
  const navigation = useNavigation();
  const { company } = useViewer();
  const project = useProject(card.projectId);
  const canEdit = useCanEdit(card, isEditable(card.status));

  const edit = () =>
    navigation.dispatch(StackActions.replace('TimecardEditor', { timecardId: card.id }));

  return (
    <ScrollScreen
      title={formatDate(card.date)}
      subtitle={`Timecard by ${card.authorName}`}
      actions={<DocumentActions document={timecardDocument(card, project, company)} />}
      footer={canEdit && <Button grow label="Edit" onPress={edit} />}
    >
      <RecordStatus recordId={card.id}>
        <Pill {...timecardBadges[card.status]} />
        {card.flags.map((flag) => (
          <Pill key={flag} {...flagBadges[flag]} />
        ))}
      </RecordStatus>
      <DecisionNotice card={card} />
      <CrewList crew={card.crew} />
      <HistorySection recordId={card.id} />
    </ScrollScreen>
  );
}

export function TimecardScreen({ route }: StaticScreenProps<{ timecardId: string }>) {
  const card = useTimecard(route.params.timecardId);

  return card ? <TimecardView card={card} /> : <Gone what="timecard" />;
}
