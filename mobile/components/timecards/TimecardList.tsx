import { useNavigation } from '@react-navigation/native';
import { describeAttendance } from '@triplicate/domain/timecards/crew';
import { describeTotal, hoursOf } from '@triplicate/domain/timecards/hours';
import { yetToSign } from '@triplicate/domain/timecards/signing';
import { timecardBadges, type Timecard } from '@triplicate/domain/timecards/timecard';
import { ClockArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useIsOpenProject } from '@/hooks/useProjects';
import { useTimecardList } from '@/hooks/useTimecards';

const NONE_YET = { title: 'No timecards yet', message: 'Tap + to enter today’s crew and hours.' };
const NONE_EVER = { title: 'No timecards', message: 'This project closed without any.' };

function summaryOf({ authorName, crew }: Timecard): string {
  const unsigned = yetToSign(crew).length;
  return unsigned > 0 ? `${authorName} · ${unsigned} not signed` : authorName;
}

export function TimecardList({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const isOpen = useIsOpenProject(projectId);
  const list = useTimecardList(projectId);

  function open({ id: timecardId, status }: Timecard) {
    navigation.navigate(isOpen && status === 'draft' ? 'TimecardEditor' : 'Timecard', {
      timecardId,
    });
  }

  return (
    <>
      <DatedList
        list={list}
        dateOf={(card) => card.date}
        empty={<EmptyState art={ClockArt} {...(isOpen ? NONE_YET : NONE_EVER)} />}
        renderRow={(card) => (
          <Row
            title={`${describeAttendance(card.crew)} · ${describeTotal(hoursOf(card.crew))}`}
            summary={summaryOf(card)}
            onPress={() => open(card)}
          >
            <Pill {...timecardBadges[card.status]} />
            {card.recovered && card.status === 'draft' && <Pill tone="violet" label="Recovered" />}
            <SyncPill state={card.syncState} />
          </Row>
        )}
      />
      {isOpen && (
        <FloatingButton
          label="New"
          onPress={() => navigation.navigate('NewTimecard', { projectId })}
        />
      )}
    </>
  );
}
