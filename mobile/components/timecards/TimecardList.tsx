import { describeAttendance } from '@triplicate/domain/timecards/crew';
import { describeTotal, hoursOf } from '@triplicate/domain/timecards/hours';
import { yetToSign } from '@triplicate/domain/timecards/signing';
import { timecardBadges, type Timecard } from '@triplicate/domain/timecards/timecard';
import { ClockArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyList } from '@/components/EmptyList';
import { FloatingButton } from '@/components/FloatingButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useDetail } from '@/hooks/useDetail';
import { useIsOpenProject } from '@/hooks/useProjects';
import { useTimecardList } from '@/hooks/useTimecards';

function summaryOf({ authorName, crew }: Timecard): string {
  const unsigned = yetToSign(crew).length;
  return unsigned > 0 ? `${authorName} · ${unsigned} not signed` : authorName;
}

export function TimecardList({ projectId }: { projectId: string }) {
  const detail = useDetail();
  const isOpen = useIsOpenProject(projectId);
  const list = useTimecardList(projectId);

  function open({ id: timecardId, status }: Timecard) {
    detail.open(isOpen && status === 'draft' ? 'TimecardEditor' : 'Timecard', {
      timecardId,
    });
  }

  return (
    <>
      <DatedList
        list={list}
        dateOf={(card) => card.date}
        empty={
          <EmptyList
            projectId={projectId}
            art={ClockArt}
            what="timecards"
            howToStart="Tap + to enter today’s crew and hours."
          />
        }
        renderRow={(card) => (
          <Row
            title={`${describeAttendance(card.crew)} · ${describeTotal(hoursOf(card.crew))}`}
            summary={summaryOf(card)}
            selected={detail.shows(card.id)}
            onPress={() => open(card)}
          >
            <Pill {...timecardBadges[card.status]} />
            {card.recovered && card.status === 'draft' && <Pill tone="violet" label="Recovered" />}
            <SyncPill state={card.syncState} />
          </Row>
        )}
      />
      {isOpen && (
        <FloatingButton label="New" onPress={() => detail.open('NewTimecard', { projectId })} />
      )}
    </>
  );
}
