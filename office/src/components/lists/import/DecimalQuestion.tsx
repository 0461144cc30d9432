import { decimalMarkSchema } from '@triplicate/domain/lists/import/fields';
import { Card } from '@/components/Card';
import { useFormats } from '@/hooks/useFormats';
import type { StepProps } from './step';

const EXAMPLES = { point: '1,234.50', comma: '1.234,50' };

/** Asked only when the file's own numbers don't settle it. */
export function DecimalQuestion({ preview: { question }, choices, onChoose }: StepProps) {
  const { money } = useFormats();
  if (!question) return null;

  const title = `How much is “${question.text}”?`;

  return (
    <Card title={title}>
      <p className="text-secondary">
        This file’s numbers can be read two ways. Your answer holds for all that are like this one.
      </p>
      <div role="radiogroup" aria-label={title} className="grid gap-3 sm:grid-cols-2">
        {decimalMarkSchema.options.map((mark) => (
          <label
            key={mark}
            className="flex cursor-pointer items-center gap-3 rounded-card border border-outline p-4 hover:bg-tile has-[:checked]:border-accent has-[:checked]:bg-tile"
          >
            <input
              type="radio"
              name="decimalMark"
              className="size-5 shrink-0 accent-brand"
              checked={choices.decimalMark === mark}
              onChange={() => onChoose({ decimalMark: mark })}
            />
            <span>
              <span className="block font-dm text-lg font-semibold">{money(question[mark])}</span>
              <span className="text-secondary">
                Decimals follow a {mark}, as in {EXAMPLES[mark]}
              </span>
            </span>
          </label>
        ))}
      </div>
    </Card>
  );
}
