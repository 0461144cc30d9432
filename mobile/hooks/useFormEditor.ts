import type { Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { deleteForm, saveForm, submitForm } from '@/lib/forms/drafts';
import { confirm } from '@/store/dialogStore';
import { useAnswers } from './useAnswers';
import { useDraft } from './useDraft';

export function useFormEditor(form: Form, { fields }: Template) {
  const account = useAccount();
  const answers = useAnswers(fields, form.values);

  const draft = useDraft({
    recordId: form.id,
    read: () => answers.getValues(),
    save: (values) => saveForm(account, form, values),
  });

  const submit = answers.handleSubmit((values) => {
    if (!draft.finish(() => submitForm(account, form, values))) return;

    account.device.haptics.success();
    showToast(
      'success',
      `${form.name} submitted`,
      'It is saved on this device and syncs by itself.',
    );
  });

  async function remove() {
    const confirmed = await confirm({
      icon: 'trash-outline',
      title: 'Delete this draft?',
      message: 'It will be removed from all of your devices.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) draft.finish(() => deleteForm(account, form));
  }

  return {
    answers,
    submitCount: answers.formState.submitCount,
    saveNow: draft.saveNow,
    submit,
    remove,
  };
}
