import type { StaticScreenProps } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { RequestDetails, RequestLines } from '@/components/purchasing/RequestFields';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useProject } from '@/hooks/useProjects';
import { useRequestEditor } from '@/hooks/useRequestEditor';

export function RequestEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; requestId?: string }>) {
  const { projectId, requestId } = route.params;
  const project = useProject(projectId);
  const editor = useRequestEditor(projectId, requestId);

  return (
    <ScrollScreen
      title="Request material"
      subtitle={project?.name}
      actions={<IconButton icon="trash-outline" label="Discard draft" onPress={editor.discard} />}
      submitCount={editor.submitCount}
      footer={
        <>
          <Button grow variant="outline" label="Save draft" onPress={editor.saveAndLeave} />
          <Button grow label="Submit" onPress={editor.submit} />
        </>
      }
    >
      <RequestLines projectId={projectId} control={editor.control} />
      <RequestDetails control={editor.control} />
    </ScrollScreen>
  );
}
