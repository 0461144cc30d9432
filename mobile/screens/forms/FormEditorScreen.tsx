import type { StaticScreenProps } from '@react-navigation/native';
import { formTitle } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { ReasonNotice } from '@/components/approvals/ReasonNotice';
import { RoutingFields } from '@/components/approvals/RoutingFields';
import { EditorScreen } from '@/components/EditorScreen';
import { AnswerFields } from '@/components/forms/AnswerFields';
import { Gone } from '@/components/Gone';
import { RecoveredNotice } from '@/components/sync/RecoveredNotice';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useFormEditor } from '@/hooks/useFormEditor';
import { useFormWithTemplate } from '@/hooks/useForms';
import { useProject } from '@/hooks/useProjects';
import type { LocalForm } from '@/lib/forms/tables';

function Editor({ form, template }: { form: LocalForm; template: Template }) {
  const project = useProject(form.projectId);
  const editor = useFormEditor(form, template);

  return (
    <EditorScreen title={formTitle(form)} subtitle={project?.name} editor={editor}>
      <SyncProblem recordId={form.id} />
      <ReasonNotice form={form} />
      {form.recovered && form.number === null && <RecoveredNotice what="form" />}
      <AnswerFields
        form={form}
        template={template}
        answers={editor.answers}
        saveDraft={editor.saveNow}
      />
      {project && <RoutingFields project={project} routing={editor.routing} />}
    </EditorScreen>
  );
}

export function FormEditorScreen({ route }: StaticScreenProps<{ formId: string }>) {
  // The editor keeps the form as it opened, so that no sync can change it under the user's hands.
  const [opened] = useState(useFormWithTemplate(route.params.formId));

  return opened ? <Editor {...opened} /> : <Gone what="form" />;
}
