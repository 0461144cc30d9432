import { formatInstant } from '@triplicate/domain/values/dates';
import { useViewer } from '@/context/ViewerContext';
import { useHistory } from '@/hooks/useHistory';
import { Fact } from './Fact';
import { Rows } from './Rows';
import { Section } from './Section';
import { Text } from './Text';

export function HistorySection({ recordId }: { recordId: string }) {
  const events = useHistory(recordId);
  const { timeZone } = useViewer().company;
  if (events.length === 0) return null;

  return (
    <Section title="History">
      <Rows>
        {events.map((event) => (
          <Fact key={event.id} label={formatInstant(event.at, timeZone)}>
            <Text variant="name">{`${event.actorName} ${event.action} ${event.title}`}</Text>
            {event.detail ? <Text variant="detail">{event.detail}</Text> : null}
          </Fact>
        ))}
      </Rows>
    </Section>
  );
}
