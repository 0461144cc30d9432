import { formBadges, formTitle } from '@triplicate/domain/forms/form';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { ProjectFilter } from '@/components/ProjectFilter';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import { useFormList } from '@/hooks/useFormList';
import { useProjectName } from '@/hooks/useProjects';

export default function FormsPage() {
  const [projectId] = useFilter('project');
  const forms = useFormList({ projectId });
  const projectName = useProjectName();
  const formats = useFormats();

  return (
    <Page title="Forms" actions={<ProjectFilter />}>
      <LoadedPages
        query={forms}
        empty={
          <EmptyState
            icon={IoDocumentTextOutline}
            title="No forms yet"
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
                <Th>By</Th>
                <Th>Submitted</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((form) => (
              <tr key={form.id}>
                <Td>
                  <TextLink to={`/forms/${form.id}`}>{formTitle(form)}</TextLink>
                  <p className="max-w-xs truncate text-xs text-secondary">{form.summary}</p>
                </Td>
                <Td>{projectName(form.projectId)}</Td>
                <Td>{form.authorName}</Td>
                <Td>{formats.instant(form.submittedAt)}</Td>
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
