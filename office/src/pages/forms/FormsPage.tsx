import { worksInOffice } from '@triplicate/domain/auth/access';
import { formBadges } from '@triplicate/domain/forms/form';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyList } from '@/components/EmptyState';
import { FormCell, SentCell } from '@/components/forms/FormCells';
import { FormFilters } from '@/components/forms/FormFilters';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { useViewer } from '@/context/ViewerContext';
import { useFormFilter, useFormList } from '@/hooks/useFormList';
import { useProjectName } from '@/hooks/useProjects';

function AnswersExport() {
  const filter = useFormFilter();
  if (filter.templateId) return <ExportButtons path="/api/forms/export" filter={filter} />;

  return <p className="text-secondary">Pick a template to export its answers.</p>;
}

export default function FormsPage() {
  const viewer = useViewer();
  const filter = useFormFilter();
  const forms = useFormList(filter);
  const projectName = useProjectName();

  const filtered = Object.values(filter).some(Boolean);

  return (
    <Page
      title="Forms"
      subtitle="Everything that the field has submitted, newest first."
      actions={worksInOffice(viewer) && <AnswersExport />}
    >
      <FormFilters />
      <LoadedPages
        query={forms}
        empty={
          <EmptyList
            icon={IoDocumentTextOutline}
            of="forms"
            filtered={filtered}
            message="Forms appear here as soon as they are submitted from a phone."
          />
        }
      >
        {(rows) => (
          <Table
            label="Forms"
            head={
              <>
                <Th>Form</Th>
                <Th>Project</Th>
                <Th>Submitted</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((form) => (
              <tr key={form.id}>
                <FormCell form={form} />
                <Td>{projectName(form.projectId)}</Td>
                <SentCell by={form.authorName} at={form.submittedAt} />
                <Td>
                  <StatusPills status={formBadges[form.status]} flags={form.flags} />
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}
