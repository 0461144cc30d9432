import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formBadges, formTitle, isEditable } from '@triplicate/domain/forms/form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { AnswerList } from '@/components/forms/AnswerList';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SyncPill } from '@/components/sync/SyncPill';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useViewer } from '@/context/ViewerContext';
import { useFormWithTemplate } from '@/hooks/useForms';
import { useUnsent } from '@/hooks/useSync';

export function FormScreen({ route }: StaticScreenProps<{ formId: string }>) {
  const { formId } = route.params;
  const navigation = useNavigation();
  const { user } = useViewer();
  const unsent = useUnsent(formId);
  const found = useFormWithTemplate(formId);
  if (!found) return <Gone what="form" />;

  const { form, template } = found;
  // A submit that the server refused never happened, so its author can still correct it.
  const canEdit = form.createdBy === user.id && (isEditable(form.status) || unsent?.refused);
  const edit = () => navigation.dispatch(StackActions.replace('FormEditor', { formId }));

  return (
    <ScrollScreen
      title={formTitle(form)}
      subtitle={form.authorName}
      footer={canEdit && <Button grow label="Edit" onPress={edit} />}
    >
      <View className="flex-row flex-wrap gap-2">
        <Pill {...formBadges[form.status]} />
        <SyncPill state={unsent?.state ?? 'synced'} />
      </View>
      <SyncProblem recordId={formId} />
      <AnswerList fields={template.fields} answers={form.values} />
      <HistorySection recordId={formId} />
    </ScrollScreen>
  );
}
