import { MAX_LINES } from '@triplicate/domain/limits';
import type { Material } from '@triplicate/domain/lists/entries';
import { useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { MaterialPicker } from '@/components/lists/MaterialPicker';

interface Props {
  projectId: string;
  errors: FieldErrors<{ lines: object[] }>;
  onPick(material: Material): void;
  onUnlisted(name: string): void;
  /** One card a line. */
  children: ReactNode[];
}

/** The lines of a request or an order, with the button that adds one. */
export function LinesField({ projectId, errors, onPick, onUnlisted, children }: Props) {
  const [picking, setPicking] = useState(false);

  return (
    <Field label="Materials" required error={errors.lines?.root?.message ?? errors.lines?.message}>
      <View className="gap-3">
        {children}
        <Button
          variant="grey"
          icon="add"
          label="Add material"
          disabled={children.length >= MAX_LINES}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <MaterialPicker
          projectId={projectId}
          onPick={onPick}
          onUnlisted={onUnlisted}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
