import type { StaticScreenProps } from '@react-navigation/native';
import type { Project } from '@triplicate/domain/projects/project';
import { requestTitle, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import { Button } from '@/components/Button';
import { Gone } from '@/components/Gone';
import { IconButton } from '@/components/IconButton';
import { OrderLines } from '@/components/purchasing/OrderLines';
import { OrderCharges, OrderDelivery } from '@/components/purchasing/OrderTerms';
import { OrderWarning } from '@/components/purchasing/OrderWarning';
import { SupplierField } from '@/components/purchasing/SupplierField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useOrderEditor } from '@/hooks/useOrderEditor';
import { useProject } from '@/hooks/useProjects';
import { useMaterialRequest } from '@/hooks/usePurchasing';
import { HOW_TO_SPLIT } from '@triplicate/domain/purchasing/new-order';

function Editor({ project, request }: { project: Project; request: MaterialRequest | null }) {
  const { control, ...editor } = useOrderEditor(project, request);

  return (
    <ScrollScreen
      title="New purchase order"
      subtitle={request ? `For ${requestTitle(request)}` : project.name}
      actions={<IconButton icon="trash-outline" label="Discard draft" onPress={editor.discard} />}
      submitCount={editor.submitCount}
      footer={
        <>
          <Button grow variant="outline" label="Save draft" onPress={editor.saveAndLeave} />
          <Button grow label="Review" busy={editor.busy} onPress={editor.issue} />
        </>
      }
    >
      <OrderWarning control={control} />
      <SupplierField control={control} />
      <OrderLines projectId={project.id} control={control} />
      {request && (
        <Text variant="caption" color="secondary">
          {HOW_TO_SPLIT}
        </Text>
      )}
      <OrderCharges control={control} />
      <OrderDelivery control={control} />
    </ScrollScreen>
  );
}

export function IssueOrderScreen({
  route,
}: StaticScreenProps<{ projectId: string; requestId?: string }>) {
  const project = useProject(route.params.projectId);
  const request = useMaterialRequest(route.params.requestId);

  return project ? <Editor project={project} request={request} /> : <Gone what="project" />;
}
