import { Link } from 'react-router';
import { mayVisit, sectionGroups } from '@/components/shell/sections';
import { useViewer } from '@/context/ViewerContext';

const RECORD_LISTS = [
  '/forms',
  '/rfis',
  '/timecards',
  '/tickets',
  '/change-orders',
  '/material-requests',
  '/purchase-orders',
];

const recordSections = sectionGroups
  .flatMap((group) => group.sections)
  .filter(({ to }) => RECORD_LISTS.includes(to));

/** Each list of records that the viewer may open, narrowed to one project. */
export function RecordLinks({ projectId }: { projectId: string }) {
  const viewer = useViewer();
  const shown = recordSections.filter(({ to }) => mayVisit(viewer, to));

  return (
    <nav
      aria-label="This project’s records"
      className="grid grid-cols-[repeat(auto-fill,minmax(9.5rem,1fr))] gap-3"
    >
      {shown.map(({ to, label, icon: Icon }) => (
        <Link
          key={to}
          to={`${to}?project=${projectId}`}
          className="space-y-2 rounded-tile bg-card p-3 font-medium hover-tint"
        >
          <span className="grid size-10 place-items-center rounded-button bg-violet-tint text-violet">
            <Icon aria-hidden size={20} />
          </span>
          <span className="block">{label}</span>
        </Link>
      ))}
    </nav>
  );
}
