import { categories, categoryLabels, type Category } from '@triplicate/domain/templates/template';
import { ChoiceField } from '@/components/fields/ChoiceField';

interface Props {
  value: Category;
  onChange(category: Category): void;
}

export function CategoryField({ value, onChange }: Props) {
  function pick(label: string) {
    onChange(categories.find((category) => categoryLabels[category] === label) ?? value);
  }

  return (
    <ChoiceField
      label="Category"
      options={Object.values(categoryLabels)}
      value={categoryLabels[value]}
      onChange={pick}
    />
  );
}
