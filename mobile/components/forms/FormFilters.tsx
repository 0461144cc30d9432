import { formBadges, formStatuses } from '@triplicate/domain/forms/form';
import { categories, categoryLabels } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import type { FormFilter } from '@/lib/forms/queries';
import { PeriodChips } from './PeriodChips';

const FILTERS = ['Type', 'Status', 'Date'] as const;

interface Props {
  filter: FormFilter;
  onChange(filter: FormFilter): void;
}

/** A chip for each filter, which opens its choices underneath. */
export function FormFilters({ filter, onChange }: Props) {
  const [open, setOpen] = useState<(typeof FILTERS)[number] | null>(null);

  const chosen = {
    Type: filter.category && categoryLabels[filter.category],
    Status: filter.status && formBadges[filter.status].label,
    Date: filter.period?.label,
  };

  function choose(change: Partial<FormFilter>) {
    setOpen(null);
    onChange({ ...filter, ...change });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {FILTERS.map((name) => (
          <Chip
            key={name}
            role="button"
            label={chosen[name] ?? name}
            accessibilityLabel={`${name}: ${chosen[name] ?? 'any'}`}
            icon={name === open ? 'chevron-up' : 'chevron-down'}
            selected={chosen[name] !== undefined}
            onPress={() => setOpen(name === open ? null : name)}
          />
        ))}
      </View>
      {open === 'Type' && (
        <FilterChips
          allLabel="All types"
          options={categories}
          labelOf={(option) => categoryLabels[option]}
          value={filter.category}
          onChange={(category) => choose({ category })}
        />
      )}
      {open === 'Status' && (
        <FilterChips
          allLabel="Any status"
          options={formStatuses}
          labelOf={(option) => formBadges[option].label}
          value={filter.status}
          onChange={(status) => choose({ status })}
        />
      )}
      {open === 'Date' && (
        <PeriodChips value={filter.period} onChange={(period) => choose({ period })} />
      )}
    </>
  );
}
