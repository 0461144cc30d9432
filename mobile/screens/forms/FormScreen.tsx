import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formBadges, formTitle, type Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { ApprovalsSection } from '@/components/approvals/ApprovalsSection';
import { CopiesSection } from '@/components/approvals/CopiesSection';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { ReasonNotice } from '@/components/approvals/ReasonNotice';
import { RefusedDecisions } from '@/components/approvals/RefusedDecisions';
import { RfiAnswerNotice } from '@/components/approvals/RfiAnswerNotice';
import { Button } from '@/components/Button';
import { DocumentActions } from '@/components/documents/DocumentActions';
import { AnswerList } from '@/components/forms/AnswerList';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { Pill } from '@/components/Pill';
import { RecordStatus } from '@/components/RecordStatus';
import { ScrollScreen } from '@/components/ScrollScreen';
import { ClientSignature } from '@/components/signatures/ClientSignature';
import { useFormWithTemplate } from '@/hooks/useForms';
import { useFormView } from '@/hooks/useFormView';

function EditButton({ form }: { form: Form }) {
  const navigation = useNavigation();
  const edit = () => navigation.dispatch(StackActions.replace('FormEditor', { formId: form.id }));

  return (
    <Button grow label={form.status === 'rejected' ? 'Edit and resubmit' : 'Edit'} onPress={edit} />
  );
}

function FormView({ form, template }: { form: Form; template: Template }) {
  const view = useFormView(form, template);
  const { document, approvalToDecide: approval } = view;
  const decisionButtons = approval && (
    <DecisionButtons key={approval.id} form={form} approval={approval} />
  );

  return (
    <ScrollScreen
      title={formTitle(form)}
      subtitle={form.authorName}
      actions={<DocumentActions document={document} />}
      footer={view.canEdit ? <EditButton form={form} /> : decisionButtons}
    >
      <RecordStatus recordId={form.id}>
        <Pill {...formBadges[form.status]} />
        {view.canEdit && form.rework && <Pill tone="violet" label="Edits not resubmitted" />}
      </RecordStatus>
      <RefusedDecisions projectId={form.projectId} formId={form.id} />
      <ReasonNotice form={form} />
      <RfiAnswerNotice form={form} />
      <AnswerList fields={template.fields} answers={form.values} />
      <ApprovalsSection approvals={view.approvals} />
      <CopiesSection form={form} />
      <ClientSignature
        kind="form"
        recordId={form.id}
        projectId={form.projectId}
        document={document}
        canSign={view.canBeSigned}
      />
      <HistorySection recordId={form.id} />
    </ScrollScreen>
  );
}

export function FormScreen({ route }: StaticScreenProps<{ formId: string }>) {
  const found = useFormWithTemplate(route.params.formId);
  return found ? <FormView {...found} /> : <Gone what="form" />;
}
