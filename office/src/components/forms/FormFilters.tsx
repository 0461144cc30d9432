import { formBadges } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import {
  FilterBar,
  PeriodFilter,
  ProjectFilter,
  SearchFilter,
  SelectFilter,
  StatusFilter,
} from '@/components/Filters';
import { useTemplates } from '@/hooks/useTemplates';

function TemplateOptions({ label, templates }: { label: string; templates: Template[] }) {
  if (templates.length === 0) return null;

  return (
    <optgroup label={label}>
      {templates.map(({ id, name, archived }) => (
        <option key={id} value={id}>
          {archived ? `${name} (archived)` : name}
        </option>
      ))}
    </optgroup>
  );
}

export function FormFilters() {
  const { data: templates = [] } = useTemplates();

  return (
    <FilterBar>
      <SearchFilter label="Search forms" />
      <ProjectFilter />
      <SelectFilter name="template" label="Template">
        <option value="">All templates</option>
        <TemplateOptions
          label="Your company’s"
          templates={templates.filter(({ companyId }) => companyId)}
        />
        <TemplateOptions
          label="Library"
          templates={templates.filter(({ companyId }) => !companyId)}
        />
      </SelectFilter>
      <StatusFilter badges={formBadges} except="draft" />
      <PeriodFilter label="Submitted" />
    </FilterBar>
  );
}
