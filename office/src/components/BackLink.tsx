import { IoChevronBack } from 'react-icons/io5';
import { Link, parsePath } from 'react-router';
import { useLastListStore } from '@/store/lastListStore';

interface Destination {
  to: string;
  label: string;
}

export interface WayBack extends Destination {
  /** Other lists that lead to this page. */
  others?: Destination[];
}

/** Leads to the list that the reader came from, as they left it, or else to `to`. */
export function BackLink({ others = [], ...usual }: WayBack) {
  const lastList = useLastListStore();
  const cameFrom = [usual, ...others].find(
    ({ to }) => parsePath(to).pathname === lastList.pathname,
  );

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
