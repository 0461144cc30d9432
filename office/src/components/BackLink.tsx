import { IoChevronBack } from 'react-icons/io5';
import { Link, resolvePath } from 'react-router';
import { useViewer } from '@/context/ViewerContext';
import { useLastListStore } from '@/store/lastListStore';
import { mayVisit } from './shell/sections';

interface Destination {
  to: string;
  label: string;
}

export interface WayBack extends Destination {
  /** Other lists that lead to this page. */
  others?: Destination[];
}

const pathnameOf = ({ to }: Destination) => resolvePath(to).pathname;

/** Leads to the list that the reader came from, as they left it, or else to `to`. */
export function BackLink({ others = [], ...usual }: WayBack) {
  const viewer = useViewer();
  const lastList = useLastListStore();
  if (!mayVisit(viewer, pathnameOf(usual))) return null;

  const cameFrom = [usual, ...others].find((list) => pathnameOf(list) === lastList.pathname);

  return (
    <Link
      to={cameFrom ? lastList : usual.to}
      className="inline-flex items-center gap-1 py-1 font-medium text-accent hover:underline"
    >
      <IoChevronBack aria-hidden />
      {(cameFrom ?? usual).label}
    </Link>
  );
}
