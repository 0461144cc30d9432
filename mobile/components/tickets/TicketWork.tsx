import { ticketFacts } from '@triplicate/domain/tickets/document';
import { signedWorkOf, type SignedWork } from '@triplicate/domain/tickets/signed-work';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { View } from 'react-native';
import { Fact } from '@/components/Fact';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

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
        <View className="flex-row flex-wrap p-2">
          {ticketFacts(ticket).map(({ label, text }) => (
            <View key={label} className="w-1/2 gap-0.5 p-2">
              <Text variant="detail" color="secondary">
                {label}
              </Text>
              <Text variant="name" selectable>
                {text}
              </Text>
            </View>
          ))}
        </View>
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
