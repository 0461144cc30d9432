import { officePathOf } from '@triplicate/domain/history/history';
import { IoPulseOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { useFormats } from '@/hooks/useFormats';
import { useHistory } from '@/hooks/useHistory';

export function ActivityList({ projectId }: { projectId?: string }) {
  const history = useHistory({ projectId });
  const formats = useFormats();

  return (
    <LoadedPages
      query={history}
      empty={
        <EmptyState
          icon={IoPulseOutline}
          title="Nothing from the field yet"
          message="Records appear here the moment that a phone sends them."
        />
      }
    >
      {(events) => (
        <ol
          aria-label="Activity"
          className="divide-y divide-divider overflow-hidden rounded-card border border-divider bg-sheet"
        >
          {events.map((event) => (
            <li key={event.id}>
              <Link
                to={officePathOf(event.kind, event.recordId)}
                className="flex items-center gap-3 px-4 py-3 hover:bg-tile focus-visible:-outline-offset-2"
              >
                <Avatar name={event.actorName} />
                <div className="min-w-0 flex-1">
                  <p>
                    <span className="font-medium">{event.actorName}</span> {event.action}{' '}
                    <span className="font-medium text-accent">{event.title}</span>
                  </p>
                  <p className="truncate text-xs text-secondary">
                    {[!projectId && event.projectName, event.detail].filter(Boolean).join(' · ')}
                  </p>
                </div>
                <time dateTime={event.at} className="text-right text-xs text-secondary">
                  {formats.instant(event.at)}
                </time>
              </Link>
            </li>
          ))}
        </ol>
      )}
    </LoadedPages>
  );
}
