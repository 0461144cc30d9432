import { StackActions, useNavigation } from '@react-navigation/native';
import type { Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { useAccount } from '@/context/AccountContext';
import { useViewer } from '@/context/ViewerContext';
import { startForm } from '@/lib/forms/drafts';
import {
  countRejectedForms,
  findForm,
  findLastForm,
  listForms,
  type FormFilter,
} from '@/lib/forms/queries';
import { findTemplate } from '@/lib/templates/queries';
import { useLocal, useLocalList } from './useLocal';
import { useShowFailure } from './useShowFailure';

export function useFormList(filter: FormFilter) {
  return useLocalList(['form'], ['forms', filter], (db, limit) => listForms(db, filter, limit));
}

export function useFormWithTemplate(id: string) {
  return useLocal(['form', 'template'], ['form', id], (db) => {
    const form = findForm(db, id);
    const template = form && findTemplate(db, form.templateId, form.templateVersion);

    return form && template && { form, template };
  });
}

export function useLastForm(like: Form) {
  return useLocal(['form'], ['lastForm', like.id], (db) => findLastForm(db, like));
}

export function useRejectedFormCount(projectId: string) {
  const { user } = useViewer();
  return useLocal(['form'], ['rejectedForms', projectId], (db) =>
    countRejectedForms(db, projectId, user.id),
  );
}

/** Makes a draft, and puts its editor in place of this screen. */
export function useStartForm(projectId: string) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();

  return (template: Template) => {
    // A second tap can land while the screen is on its way out.
    if (!navigation.isFocused()) return;

    try {
      const form = startForm(account, projectId, template);
      navigation.dispatch(StackActions.replace('FormEditor', { formId: form.id }));
    } catch (error) {
      showFailure('Couldn’t start the form', error);
    }
  };
}
