import type { StaticScreenProps } from '@react-navigation/native';
import type { Project } from '@triplicate/domain/projects/project';
import { requestTitle, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import { EditorScreen } from '@/components/EditorScreen';
import { Gone } from '@/components/Gone';
import { OrderLines } from '@/components/purchasing/OrderLines';
import { OrderCharges, OrderDelivery } from '@/components/purchasing/OrderTerms';
import { OrderWarning } from '@/components/purchasing/OrderWarning';
import { SupplierField } from '@/components/purchasing/SupplierField';
import { Text } from '@/components/Text';
import { useOrderEditor } from '@/hooks/useOrderEditor';
import { useProject } from '@/hooks/useProjects';
import { useMaterialRequest } from '@/hooks/usePurchasing';
import { HOW_TO_SPLIT } from '@triplicate/domain/purchasing/new-order';

function Editor({ project, request }: { project: Project; request: MaterialRequest | null }) {
  const { control, ...editor } = useOrderEditor(project, request);

  return (
    <EditorScreen
      title="New purchase order"
      subtitle={request ? `For ${requestTitle(request)}` : project.name}
      editor={editor}
      submitLabel="Review"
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
    </EditorScreen>
  );
}

export function IssueOrderScreen({
  route,
}: StaticScreenProps<{ projectId: string; requestId?: string }>) {
  const project = useProject(route.params.projectId);
  const request = useMaterialRequest(route.params.requestId);

  return project ? <Editor project={project} request={request} /> : <Gone what="project" />;
}
