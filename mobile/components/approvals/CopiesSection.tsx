import type { Form } from '@triplicate/domain/forms/form';
import { copiesOf } from '@triplicate/domain/forms/routing';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { usePeople } from '@/hooks/useProjects';

export function CopiesSection({ form }: { form: Form }) {
  const copies = copiesOf(form, usePeople());
  if (copies.length === 0) return null;

  return (
    <Section title="Copies">
      <Rows>
        {copies.map((copy, index) => (
          <Row key={index} title={copy} />
        ))}
      </Rows>
    </Section>
  );
}
