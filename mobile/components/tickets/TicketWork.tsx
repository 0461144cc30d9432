import { ticketFacts } from '@triplicate/domain/tickets/document';
import { signedWorkOf, type SignedWork } from '@triplicate/domain/tickets/signed-work';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { Fact } from '@/components/Fact';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';

function describeHours({ regHours, otHours }: SignedWork['labour'][number]): string {
  const regular = regHours === '0' ? [] : [`${regHours} h`];
  const overtime = otHours === '0' ? [] : [`${otHours} h OT`];
  return [...regular, ...overtime].join(' + ');
}

/** The ticket as the client may see it: hours and quantities, and no prices. */
export function TicketWork({ ticket }: { ticket: Ticket }) {
  const { description, labour, materials } = signedWorkOf(ticket);

  return (
    <>
      <Rows>
        <Fact label="Extra work">{description || 'Not described yet'}</Fact>
        {ticketFacts(ticket).map(({ label, text }) => (
          <Fact key={label} label={label}>
            {text}
          </Fact>
        ))}
      </Rows>

      {labour.length > 0 && (
        <Section title="Labour">
          <Rows>
            {labour.map((line, index) => (
              <Row
                key={index}
                title={line.employeeName}
                summary={line.tradeName}
                value={describeHours(line)}
              />
            ))}
          </Rows>
        </Section>
      )}

      {materials.length > 0 && (
        <Section title="Material and equipment">
          <Rows>
            {materials.map((line, index) => (
              <Row key={index} title={line.name} value={formatQuantity(line.quantity, line.unit)} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
