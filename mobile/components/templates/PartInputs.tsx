import { hasOptions, type Part } from '@triplicate/domain/templates/builder';
import { labelProblem, optionsProblem } from '@triplicate/domain/templates/builder-rules';
import { fieldKindLabels } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { PressField } from '@/components/fields/PressField';
import { TextField } from '@/components/fields/TextField';
import { kindIcons, KindSheet } from './KindSheet';

interface Props<Of extends Part> {
  part: Of;
  kinds: readonly Of['kind'][];
  showProblems: boolean;
  onChange(part: Of): void;
}

export function PartInputs<Of extends Part>({ part, kinds, showProblems, onChange }: Props<Of>) {
  const [pickingKind, setPickingKind] = useState(false);

  return (
    <>
      <TextField
        label="Label"
        required
        value={part.label}
        error={showProblems ? labelProblem(part) : undefined}
        onChange={(label) => onChange({ ...part, label })}
      />
      <PressField
        label="Kind"
        icon={kindIcons[part.kind]}
        text={fieldKindLabels[part.kind]}
        placeholder="Pick a kind"
        onPress={() => setPickingKind(true)}
      />
      {hasOptions(part.kind) && (
        <TextField
          label="Options, one to a line"
          required
          multiline
          value={part.options.join('\n')}
          error={showProblems ? optionsProblem(part) : undefined}
          onChange={(lines) => onChange({ ...part, options: lines.split('\n') })}
        />
      )}
      {part.kind !== 'heading' && (
        <Checkbox
          label="Required"
          value={part.required}
          onChange={(required) => onChange({ ...part, required })}
        />
      )}
      {pickingKind && (
        <KindSheet
          kinds={kinds}
          onPick={(kind) => onChange({ ...part, kind })}
          onClose={() => setPickingKind(false)}
        />
      )}
    </>
  );
}
