import { MAX_LINES } from '@triplicate/domain/limits';
import { materialLine, unlistedLine, type MaterialLine } from '@triplicate/domain/tickets/lines';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/Button';
import { MaterialPicker } from '@/components/lists/MaterialPicker';
import { Section } from '@/components/Section';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { ListedCard, UnlistedCard } from './MaterialCard';

export function MaterialSection({ form, projectId }: { form: TicketForm; projectId: string }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'materials' });
  const [picking, setPicking] = useState(false);

  const add = (line: MaterialLine) => append(line, { shouldFocus: false });

  return (
    <Section title="Material and equipment">
      {fields.map((field, index) => {
        const Card = field.materialId ? ListedCard : UnlistedCard;
        return <Card key={field.id} form={form} index={index} onRemove={() => remove(index)} />;
      })}
      {fields.length < MAX_LINES && (
        <Button
          variant="grey"
          icon="add"
          label="Add material or equipment"
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <MaterialPicker
          projectId={projectId}
          onPick={(material) => add(materialLine(material))}
          onUnlisted={(typed) => add(unlistedLine(typed))}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
