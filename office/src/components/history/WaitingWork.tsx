import type { IconType } from 'react-icons';
import {
  IoCheckmarkDoneOutline,
  IoCubeOutline,
  IoHelpCircleOutline,
  IoReceiptOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { mayVisit } from '@/components/shell/sections';
import { useViewer } from '@/context/ViewerContext';
import { useWaitingApprovals } from '@/hooks/useApprovals';
import { useRequestQueue } from '@/hooks/useMaterialRequests';
import { useRfiLog } from '@/hooks/useRfis';
import { useTicketList } from '@/hooks/useTickets';
import { useTimecardList } from '@/hooks/useTimecards';
import { countSoFar, type PagedList } from '@/lib/counts';
import { pathWith, ticketListPath } from '@/lib/paths';

interface TileProps {
  to: string;
  icon: IconType;
  label: string;
  /** The list behind the link. */
  list: PagedList;
}

function Tile({ to, icon: Icon, label, list }: TileProps) {
  const count = countSoFar(list);
  if (!count) return null;

  return (
    <Link to={to} className="rounded-tile bg-card p-4 hover-tint">
      <span className="text-secondary">{label}</span>{' '}
      <span className="flex items-center justify-between font-dm text-2xl font-semibold">
        {count}
        <Icon aria-hidden className="text-accent" />
      </span>
    </Link>
  );
}

interface Props {
  project: string | undefined;
}

function Forms({ project }: Props) {
  const list = useWaitingApprovals({ waitingOn: 'me', projectId: project });
  const to = pathWith('/approvals', { project });
  return <Tile to={to} icon={IoCheckmarkDoneOutline} label="Forms to approve" list={list} />;
}

function Rfis({ project }: Props) {
  const list = useRfiLog({ state: 'overdue', projectId: project });
  const to = pathWith('/rfis', { project, status: 'overdue' });
  return <Tile to={to} icon={IoHelpCircleOutline} label="Overdue RFIs" list={list} />;
}

function Timecards({ project }: Props) {
  const list = useTimecardList({ status: 'submitted', projectId: project });
  const to = pathWith('/timecards/cards', { project, status: 'submitted' });
  return <Tile to={to} icon={IoTimeOutline} label="Timecards to approve" list={list} />;
}

function Tickets({ project }: Props) {
  const list = useTicketList({ view: 'unpriced', projectId: project });
  const to = ticketListPath(project, 'unpriced');
  return <Tile to={to} icon={IoReceiptOutline} label="Tickets to price" list={list} />;
}

function Requests({ project }: Props) {
  const list = useRequestQueue({ status: 'submitted', projectId: project });
  const to = pathWith('/material-requests', { project });
  return <Tile to={to} icon={IoCubeOutline} label="Requests to order" list={list} />;
}

/** A link to each list that has something for the viewer to do. */
export function WaitingWork({ project }: Props) {
  const viewer = useViewer();

  return (
    <nav
      aria-label="Waiting work"
      className="grid grid-cols-[repeat(auto-fill,minmax(11rem,1fr))] gap-3 empty:hidden"
    >
      <Forms project={project} />
      {mayVisit(viewer, '/timecards') && <Timecards project={project} />}
      {mayVisit(viewer, '/tickets') && <Tickets project={project} />}
      {mayVisit(viewer, '/material-requests') && <Requests project={project} />}
      <Rfis project={project} />
    </nav>
  );
}
