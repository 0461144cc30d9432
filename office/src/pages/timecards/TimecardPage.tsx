import { worksInOffice } from '@triplicate/domain/auth/access';
import { namesOf } from '@triplicate/domain/timecards/crew';
import { decisionTitles } from '@triplicate/domain/timecards/decisions';
import { hoursOf } from '@triplicate/domain/timecards/hours';
import { yetToSign } from '@triplicate/domain/timecards/signing';
import {
  timecardBadges,
  timecardTitle,
  type Timecard,
} from '@triplicate/domain/timecards/timecard';
import { useParams } from 'react-router';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { SignatureView } from '@/components/signatures/SignatureView';
import { CrewTable } from '@/components/timecards/CrewTable';
import { TimecardActions } from '@/components/timecards/TimecardActions';
import { HoursFigures } from '@/components/timecards/HoursFigures';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useExportsOfCard } from '@/hooks/usePayroll';
import { useTimecardDetail } from '@/hooks/useTimecards';

function wayBackFrom({ date }: Timecard) {
  const others = [{ to: '/timecards/cards', label: 'Cards' }];
  return { to: `/timecards?week=${date}`, label: 'Week', others };
}

function Notices({ card: { status, reason, crew } }: { card: Timecard }) {
  const unsigned = status === 'void' ? [] : yetToSign(crew);

  return (
    <>
      {(status === 'rejected' || status === 'void') && (
        <Notice tone={timecardBadges[status].tone} title={decisionTitles[status]}>
          {reason}
        </Notice>
      )}
      {unsigned.length > 0 && <Notice tone="orange" title={`Not signed by ${namesOf(unsigned)}`} />}
    </>
  );
}

function ExportedFact({ timecardId }: { timecardId: string }) {
  const { data: exports } = useExportsOfCard(timecardId);
  const formats = useFormats();
  if (!exports) return null;

  const times = exports.map((one) => `${formats.instant(one.exportedAt)}, by ${one.exporterName}`);
  return <Fact label="Exported to payroll">{times.join('\n') || 'No'}</Fact>;
}

export default function TimecardPage() {
  const { id = '' } = useParams();
  const inOffice = worksInOffice(useViewer());
  const formats = useFormats();

  return (
    <Loaded wholePage query={useTimecardDetail(id)}>
      {({ timecard: card, project, signatures }) => (
        <Page
          title={timecardTitle(card)}
          subtitle={
            <RecordSubtitle project={project}>
              <StatusPills status={timecardBadges[card.status]} flags={card.flags} />
            </RecordSubtitle>
          }
          back={wayBackFrom(card)}
          actions={
            <>
              <DownloadButton label="Download PDF" url={`/api/timecards/${id}/pdf`} />
              {inOffice && <TimecardActions card={card} />}
            </>
          }
        >
          <DetailColumns
            aside={
              <>
                <Card title="Details">
                  <Facts>
                    <Fact label="Submitted by">{card.authorName}</Fact>
                    <Fact label="Submitted">{formats.instant(card.submittedAt)}</Fact>
                    {inOffice && <ExportedFact timecardId={id} />}
                  </Facts>
                </Card>
                <HistoryCard recordId={id} />
              </>
            }
          >
            <Notices card={card} />
            <HoursFigures hours={hoursOf(card.crew)} />
            <CrewTable crew={card.crew} />
            {signatures.length > 0 && (
              <Card title="Signatures">
                <div className="grid gap-4 sm:grid-cols-2">
                  {signatures.map((signature) => (
                    <SignatureView key={signature.id} signature={signature} />
                  ))}
                </div>
              </Card>
            )}
          </DetailColumns>
        </Page>
      )}
    </Loaded>
  );
}
