import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { LoadedPages } from '@/components/Loaded';
import { useFormats } from '@/hooks/useFormats';
import { useHistory } from '@/hooks/useHistory';

export function HistoryCard({ recordId }: { recordId: string }) {
  const history = useHistory({ recordId });
  const formats = useFormats();

  return (
    <Card title="History">
      <LoadedPages
        query={history}
        empty={<p className="text-secondary">Nothing has happened yet.</p>}
      >
        {(events) => (
          <ol className="space-y-4">
            {events.map((event) => (
              <li key={event.id} className="flex gap-3">
                <Avatar name={event.actorName} />
                <div className="min-w-0">
                  <p>
                    <span className="font-medium">{event.actorName}</span> {event.action}{' '}
                    {event.title}
                  </p>
                  {event.detail && <p className="whitespace-pre-line">{event.detail}</p>}
                  <p className="text-xs text-secondary">{formats.instant(event.at)}</p>
                </div>
              </li>
            ))}
          </ol>
        )}
      </LoadedPages>
    </Card>
  );
}
