import { worksInOffice } from '@triplicate/domain/auth/access';
import { formBadges, formTitle } from '@triplicate/domain/forms/form';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyState } from '@/components/EmptyState';
import { FormFilters } from '@/components/forms/FormFilters';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { ProjectFilter } from '@/components/ProjectFilter';
import { SearchFilter } from '@/components/SearchFilter';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useFormFilter, useFormList } from '@/hooks/useFormList';
import { useProjectName } from '@/hooks/useProjects';

const NONE_YET = {
  title: 'No forms yet',
  message: 'Forms appear here as soon as they are submitted from a phone.',
};
const NONE_MATCH = {
  title: 'No forms match',
  message: 'Change the search or the filters to see more.',
};

function AnswersExport() {
  const filter = useFormFilter();
  if (!filter.templateId)
    return <p className="py-3 text-secondary">Pick a template to export its answers.</p>;

  return (
    <div className="flex gap-3">
      <ExportButtons path="/api/forms/export" filter={filter} />
    </div>
  );
}

export default function FormsPage() {
  const viewer = useViewer();
  const filter = useFormFilter();
  const forms = useFormList(filter);
  const projectName = useProjectName();
  const formats = useFormats();

  const empty = Object.values(filter).some(Boolean) ? NONE_MATCH : NONE_YET;

  return (
    <Page
      title="Forms"
      actions={
        <>
          <SearchFilter label="Search forms" />
          <ProjectFilter />
        </>
      }
    >
      <div className="flex flex-wrap items-end justify-between gap-3">
        <FormFilters />
        {worksInOffice(viewer) && <AnswersExport />}
      </div>
      <LoadedPages query={forms} empty={<EmptyState icon={IoDocumentTextOutline} {...empty} />}>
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
                <Td className="whitespace-nowrap">{formats.instant(form.submittedAt)}</Td>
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
