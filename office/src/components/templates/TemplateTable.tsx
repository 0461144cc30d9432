import { describeDesign } from '@triplicate/domain/templates/builder';
import type { Template } from '@triplicate/domain/templates/template';
import { IoDuplicateOutline } from 'react-icons/io5';
import { ButtonLink } from '@/components/ButtonLink';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { ArchiveButton } from './ArchiveButton';

function TemplateRow({ template }: { template: Template }) {
  const { id, name, version, archived } = template;

  return (
    <tr>
      <Td>
        <TextLink to={`/templates/${id}`}>{name}</TextLink>
        <p className="text-xs text-secondary">{describeDesign(template)}</p>
      </Td>
      <Td>{version}</Td>
      <Td>
        {archived ? <Pill tone="grey" label="Archived" /> : <Pill tone="violet" label="Active" />}
      </Td>
      <Td className="whitespace-nowrap text-right">
        <ButtonLink to={`/templates/new?from=${id}`} aria-label={`Copy ${name}`} variant="quiet">
          Copy
        </ButtonLink>
        <ArchiveButton template={template} variant="quiet" />
      </Td>
    </tr>
  );
}

export function TemplateTable({ templates }: { templates: Template[] }) {
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={IoDuplicateOutline}
        title="No templates of your own yet"
        message="Turn one of your paper forms into a template, or start from the library below."
      />
    );
  }

  const archivedLast = templates.toSorted(
    (one, other) => Number(one.archived) - Number(other.archived),
  );

  return (
    <Table
      label="Your company’s templates"
      head={
        <>
          <Th>Template</Th>
          <Th>Version</Th>
          <Th>Status</Th>
          <HiddenTh label="Actions" />
        </>
      }
    >
      {archivedLast.map((template) => (
        <TemplateRow key={template.id} template={template} />
      ))}
    </Table>
  );
}
