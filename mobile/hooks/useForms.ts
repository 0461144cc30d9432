import type { Form } from '@triplicate/domain/forms/form';
import { findForm, findLastForm, listForms, type FormFilter } from '@/lib/forms/queries';
import { findTemplate } from '@/lib/templates/queries';
import { useLocal, useLocalList } from './useLocal';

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
