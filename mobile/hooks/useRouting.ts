import { zodResolver } from '@hookform/resolvers/zod';
import { approversOf } from '@triplicate/domain/approvals/approvers';
import type { Form } from '@triplicate/domain/forms/form';
import { routingOf, routingSchema, type Routing } from '@triplicate/domain/forms/routing';
import { emailOrBlankSchema } from '@triplicate/domain/values/email-or-blank';
import { emailSchema } from '@triplicate/domain/values/text';
import { useForm } from 'react-hook-form';
import { useApproverChoices } from './useApprovals';
import { useProject } from './useProjects';

const openRoutingSchema = routingSchema.required().extend({
  /** An address that is typed but not added yet. It counts as added, if it is one. */
  typedEmail: emailOrBlankSchema,
});

/** The approvers, copies and client options in an open editor. */
export function useRouting(form: Form) {
  const project = useProject(form.projectId);
  const { defaultIds, possible } = useApproverChoices(form);
  const defaults = approversOf({ ...form, approverIds: [] }, defaultIds, possible);
  const addable = possible.filter(
    (person) => person.id !== form.createdBy && !defaults.includes(person),
  );

  const { control, getValues, setValue, handleSubmit } = useForm({
    defaultValues: { ...routingOf(form), typedEmail: '' },
    resolver: zodResolver(openRoutingSchema),
  });

  // A phone that has lost the project can't tell who is on it.
  const hasLeft = (id: string) => project !== null && !possible.some((person) => person.id === id);

  /** What the editor shows, which leaves out an approver who has left the project since. */
  function read(): Routing {
    const { typedEmail, approverIds, copyEmails, ...others } = getValues();
    const typed = emailSchema.safeParse(typedEmail).data ?? [];

    return {
      ...others,
      approverIds: approverIds.filter((id) => !hasLeft(id)),
      copyEmails: [...new Set(copyEmails.concat(typed))],
    };
  }

  function ifValid(act: (routing: Routing) => void) {
    return handleSubmit(() => act(read()))();
  }

  function addTypedEmail() {
    return ifValid(({ copyEmails }) => {
      setValue('copyEmails', copyEmails);
      setValue('typedEmail', '');
    });
  }

  return { control, defaults, addable, read, ifValid, addTypedEmail };
}

export type OpenRouting = ReturnType<typeof useRouting>;
