import { MAX_NAME_LENGTH } from '@triplicate/domain/limits';
import { hasOptions, type Part } from '@triplicate/domain/templates/builder';
import { labelProblem, optionsProblem } from '@triplicate/domain/templates/builder-rules';
import { fieldKindLabels } from '@triplicate/domain/templates/template';
import { clsx } from 'clsx';
import { Checkbox, Input, Select, TextArea } from '@/components/Fields';

const FEWEST_OPTION_LINES = 2;

interface Props<Of extends Part> {
  part: Of;
  kinds: readonly Of['kind'][];
  /** Puts the cursor in its label when it first shows. */
  justAdded: boolean;
  showProblems: boolean;
  onChange(part: Of): void;
}

export function PartInputs<Of extends Part>({
  part,
  kinds,
  justAdded,
  showProblems,
  onChange,
}: Props<Of>) {
  const isHeading = part.kind === 'heading';

  return (
    <>
      <div className="flex flex-wrap items-start gap-2">
        <Input
          label="Label"
          hideLabel
          placeholder="Label"
          autoFocus={justAdded}
          maxLength={MAX_NAME_LENGTH}
          className={clsx('flex-1 basis-36', isHeading && 'font-dm text-base font-semibold')}
          value={part.label}
          error={showProblems ? labelProblem(part) : undefined}
          onChange={(event) => onChange({ ...part, label: event.target.value })}
        />
        <Select
          label="Kind"
          hideLabel
          className="w-44"
          value={part.kind}
          onChange={(event) => onChange({ ...part, kind: kinds[event.target.selectedIndex] })}
        >
          {kinds.map((kind) => (
            <option key={kind} value={kind}>
              {fieldKindLabels[kind]}
            </option>
          ))}
        </Select>
        <div className={clsx('py-1.5 pl-1', isHeading && 'invisible')}>
          <Checkbox
            label="Required"
            checked={part.required}
            onChange={(event) => onChange({ ...part, required: event.target.checked })}
          />
        </div>
      </div>
      {hasOptions(part.kind) && (
        <TextArea
          label="Options, one to a line"
          rows={Math.max(FEWEST_OPTION_LINES, part.options.length)}
          value={part.options.join('\n')}
          error={showProblems ? optionsProblem(part) : undefined}
          onChange={(event) => onChange({ ...part, options: event.target.value.split('\n') })}
        />
      )}
    </>
  );
}
