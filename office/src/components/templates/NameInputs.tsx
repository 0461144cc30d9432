import { MAX_NAME_LENGTH } from '@triplicate/domain/limits';
import type { Design } from '@triplicate/domain/templates/builder';
import { nameProblem } from '@triplicate/domain/templates/builder-rules';
import { categories, categoryLabels } from '@triplicate/domain/templates/template';
import { Input, Select } from '@/components/Fields';

interface Props {
  design: Design;
  showProblems: boolean;
  onChange(changes: Partial<Design>): void;
}

export function NameInputs({ design, showProblems, onChange }: Props) {
  return (
    <div className="grid gap-4 sm:grid-cols-[2fr_1fr]">
      <Input
        label="Name"
        required
        maxLength={MAX_NAME_LENGTH}
        value={design.name}
        error={showProblems ? nameProblem(design) : undefined}
        onChange={(event) => onChange({ name: event.target.value })}
      />
      <Select
        label="Category"
        value={design.category}
        onChange={(event) => onChange({ category: categories[event.target.selectedIndex] })}
      >
        {categories.map((category) => (
          <option key={category} value={category}>
            {categoryLabels[category]}
          </option>
        ))}
      </Select>
    </div>
  );
}
