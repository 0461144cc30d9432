import type { StaticScreenProps } from '@react-navigation/native';
import { EditorScreen } from '@/components/EditorScreen';
import { RequestDetails, RequestLines } from '@/components/purchasing/RequestFields';
import { useProject } from '@/hooks/useProjects';
import { useRequestEditor } from '@/hooks/useRequestEditor';

export function RequestEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; requestId?: string }>) {
  const { projectId, requestId } = route.params;
  const project = useProject(projectId);
  const editor = useRequestEditor(projectId, requestId);

  return (
    <EditorScreen title="Request material" subtitle={project?.name} editor={editor}>
      <RequestLines projectId={projectId} control={editor.control} />
      <RequestDetails control={editor.control} />
    </EditorScreen>
  );
}
