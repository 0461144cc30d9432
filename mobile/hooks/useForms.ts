import { StackActions, useNavigation } from '@react-navigation/native';
import type { Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { startForm } from '@/lib/forms/drafts';
import { findForm, findLastForm, listForms, type FormFilter } from '@/lib/forms/queries';
import { findTemplate } from '@/lib/templates/queries';
import { useLocal, useLocalList } from './useLocal';
import { useStartRecord } from './useStartRecord';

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

/** Makes a draft, and puts its editor in place of this screen. */
export function useStartForm(projectId: string) {
  const navigation = useNavigation();
  const start = useStartRecord('form');

  return (template: Template) =>
    start((account) => {
      const formId = startForm(account, projectId, template).id;
      navigation.dispatch(StackActions.replace('FormEditor', { formId }));
    });
}
