import { listKindSchema, listWords } from '@triplicate/domain/lists/kinds';
import { useParams } from 'react-router';
import { FileDrop } from '@/components/lists/import/FileDrop';
import { ImportSteps } from '@/components/lists/import/ImportSteps';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { useFilter } from '@/hooks/useFilter';
import { useChooseFile } from '@/hooks/useImport';
import { useProjectName } from '@/hooks/useProjects';
import { listPath } from '@/lib/paths';
import { NotFoundPage } from '@/pages/ProblemPages';

export default function ImportPage() {
  const { data: kind } = listKindSchema.safeParse(useParams().kind);
  const [projectId] = useFilter('project');
  const projectName = useProjectName();
  const { data: file, error, mutate: choose } = useChooseFile();
  if (!kind) return <NotFoundPage />;

  const owner = projectId ? projectName(projectId) : 'the whole company';

  return (
    <Page
      title={`Import ${kind}`}
      subtitle={`For ${owner}. Nothing is saved until you have seen the preview.`}
      back={{ to: listPath(kind, projectId), label: listWords[kind].title }}
    >
      <FileDrop kind={kind} file={file} onChoose={choose} />
      {error && <Notice tone="red" title={error.message} />}
      {file && <ImportSteps key={file.lastModified} upload={{ kind, projectId, file }} />}
    </Page>
  );
}
