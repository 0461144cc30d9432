import type { StaticScreenProps } from '@react-navigation/native';
import { newField } from '@triplicate/domain/templates/builder';
import { fieldsProblem, nameProblem } from '@triplicate/domain/templates/builder-rules';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AddFieldButton } from '@/components/templates/AddFieldButton';
import { CategoryField } from '@/components/templates/CategoryField';
import { FieldInputs } from '@/components/templates/FieldInputs';
import { PartCards } from '@/components/templates/PartCards';
import { ReorderFields } from '@/components/templates/ReorderFields';
import { useTemplateBuilder } from '@/hooks/useTemplateBuilder';

export function TemplateBuilderScreen({ route }: StaticScreenProps<{ sourceId?: string }>) {
  const builder = useTemplateBuilder(route.params.sourceId);
  const { design, change } = builder;
  const showProblems = builder.blockedSaves > 0;

  if (builder.reordering) {
    return (
      <ReorderFields
        fields={design.fields}
        onChange={(fields) => change({ fields })}
        onDone={() => builder.setReordering(false)}
      />
    );
  }

  return (
    <ScrollScreen
      title={builder.isNew ? 'New template' : 'Edit template'}
      actions={
        <>
          {builder.isChanged && (
            <IconButton icon="trash-outline" label="Delete draft" onPress={builder.removeDraft} />
          )}
          {!builder.isNew && (
            <IconButton icon="archive-outline" label="Archive template" onPress={builder.archive} />
          )}
        </>
      }
      submitCount={builder.blockedSaves}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label="Reorder"
            disabled={design.fields.length < 2 || builder.isSaving}
            onPress={() => builder.setReordering(true)}
          />
          <Button grow label="Save" busy={builder.isSaving} onPress={builder.save} />
        </>
      }
    >
      {builder.isResumed && (
        <Notice
          tone="violet"
          title="This is your draft from earlier"
          message="Only this device has it until you save."
        />
      )}
      {builder.seemsOffline && (
        <Notice
          tone="orange"
          title="Saving a template needs a connection"
          message="What you type is kept on this device. Save it when you have a signal."
        />
      )}
      <TextField
        label="Name"
        required
        value={design.name}
        error={showProblems ? nameProblem(design) : undefined}
        onChange={(name) => change({ name })}
      />
      <CategoryField value={design.category} onChange={(category) => change({ category })} />
      <PartCards
        label="Fields"
        parts={design.fields}
        problem={fieldsProblem(design)}
        showProblems={showProblems}
        onChange={(fields) => change({ fields })}
      >
        {(field) => (
          <FieldInputs field={field} showProblems={showProblems} onChange={builder.changeField} />
        )}
      </PartCards>
      <AddFieldButton onAdd={(kind) => change({ fields: [...design.fields, newField(kind)] })} />
    </ScrollScreen>
  );
}
