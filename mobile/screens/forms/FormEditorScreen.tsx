import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formTitle } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { ReasonNotice } from '@/components/approvals/ReasonNotice';
import { RoutingFields } from '@/components/approvals/RoutingFields';
import { Button } from '@/components/Button';
import { AnswerFields } from '@/components/forms/AnswerFields';
import { Gone } from '@/components/Gone';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useFormEditor } from '@/hooks/useFormEditor';
import { useFormWithTemplate } from '@/hooks/useForms';
import { useProject } from '@/hooks/useProjects';
import type { LocalForm } from '@/lib/forms/tables';

function Editor({ form, template }: { form: LocalForm; template: Template }) {
  const navigation = useNavigation();
  const project = useProject(form.projectId);
  const editor = useFormEditor(form, template);

  function saveAndLeave() {
    if (editor.saveNow()) navigation.goBack();
  }

  return (
    <ScrollScreen
      title={formTitle(form)}
      subtitle={project?.name}
      actions={
        form.number === null && (
          <IconButton icon="trash-outline" label="Delete draft" onPress={editor.remove} />
        )
      }
      submitCount={editor.submitCount}
      footer={
        <>
          <Button grow variant="outline" label="Save draft" onPress={saveAndLeave} />
          <Button grow label="Submit" onPress={editor.submit} />
        </>
      }
    >
      <SyncProblem recordId={form.id} />
      <ReasonNotice form={form} />
      {form.recovered && form.number === null && (
        <Notice
          tone="violet"
          title="Recovered draft"
          message="This form was changed on another device. This draft keeps what you had entered here."
        />
      )}
      <AnswerFields
        form={form}
        template={template}
        answers={editor.answers}
        saveDraft={editor.saveNow}
      />
      {project && <RoutingFields project={project} routing={editor.routing} />}
    </ScrollScreen>
  );
}

export function FormEditorScreen({ route }: StaticScreenProps<{ formId: string }>) {
  // The editor keeps the form as it opened, so that no sync can change it under the user's hands.
  const [opened] = useState(useFormWithTemplate(route.params.formId));

  return opened ? <Editor {...opened} /> : <Gone what="form" />;
}
