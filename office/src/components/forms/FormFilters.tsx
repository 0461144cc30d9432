import { formBadges, formStatuses } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { Input, Select } from '@/components/Fields';
import { useFilter } from '@/hooks/useFilter';
import { useTemplates } from '@/hooks/useTemplates';

const SUBMITTED_STATUSES = formStatuses.filter((status) => status !== 'draft');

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

function TemplateFilter() {
  const [templateId = '', setTemplateId] = useFilter('template');
  const { data: templates = [] } = useTemplates();

  return (
    <Select
      label="Template"
      className="w-52"
      value={templateId}
      onChange={(event) => setTemplateId(event.target.value)}
    >
      <option value="">All templates</option>
      <TemplateOptions
        label="Your company’s"
        templates={templates.filter(({ companyId }) => companyId)}
      />
      <TemplateOptions
        label="Library"
        templates={templates.filter(({ companyId }) => !companyId)}
      />
    </Select>
  );
}

function StatusFilter() {
  const [status = '', setStatus] = useFilter('status');

  return (
    <Select
      label="Status"
      className="w-36"
      value={status}
      onChange={(event) => setStatus(event.target.value)}
    >
      <option value="">Any status</option>
      {SUBMITTED_STATUSES.map((option) => (
        <option key={option} value={option}>
          {formBadges[option].label}
        </option>
      ))}
    </Select>
  );
}

function DayFilter({ name, label }: { name: string; label: string }) {
  const [day, setDay] = useFilter(name);

  return (
    <Input
      type="date"
      label={label}
      className="w-40"
      max="9999-12-31"
      defaultValue={day}
      onChange={(event) => setDay(event.target.value)}
    />
  );
}

export function FormFilters() {
  return (
    <div className="flex flex-wrap items-end gap-3">
      <TemplateFilter />
      <StatusFilter />
      <DayFilter name="from" label="Submitted from" />
      <DayFilter name="to" label="Submitted to" />
    </div>
  );
}
