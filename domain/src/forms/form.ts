import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { flags } from '../history/flags.ts';
import type { Badge } from '../look/tokens.ts';
import { categories } from '../templates/template.ts';
import { instantSchema } from '../values/dates.ts';
import { answersSchema, isBlank, type Answers } from './answers.ts';
import { rfiAnswerSchema } from './rfi.ts';
import { routingSchema } from './routing.ts';

export const formStatuses = [
  'draft',
  'submitted',
  'in_approval',
  'approved',
  'rejected',
  'void',
] as const;
export type FormStatus = (typeof formStatuses)[number];

export const formBadges: Record<FormStatus, Badge> = {
  draft: { label: 'Draft', tone: 'grey' },
  submitted: { label: 'Submitted', tone: 'blue' },
  in_approval: { label: 'In approval', tone: 'blue' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  void: { label: 'Void', tone: 'grey' },
};

/** What the editor can change. */
export const formEditsSchema = routingSchema.extend({ values: answersSchema });
export type FormEdits = z.infer<typeof formEditsSchema>;

/** What the author decides. The server sets everything else. */
export const formContentSchema = formEditsSchema.extend({
  templateId: z.uuid(),
  templateVersion: z.int32().positive(),
  createdAt: instantSchema,
  /** The last round that the sender knew of, so that it can't overwrite one that it never saw. */
  round: z.int32().nonnegative().optional(),
});
export type FormContent = z.infer<typeof formContentSchema>;

export const formSchema = formContentSchema.extend({
  id: z.uuid(),
  projectId: z.uuid(),
  /** Counted per project, from the first submission that reaches the server. */
  number: z.int().nullable(),
  name: z.string(),
  category: z.enum(categories),
  summary: z.string(),
  status: z.enum(formStatuses),
  flags: z.array(z.enum(flags)),
  createdBy: z.uuid(),
  authorName: z.string(),
  submittedAt: instantSchema.nullable(),
  /** How many of its submissions have reached the server. */
  round: z.int().default(0),
  rejectReason: z.string().nullable().default(null),
  /** Edits of a rejected form that are not resubmitted yet. Only its author gets them. */
  rework: formEditsSchema.nullable().default(null),
  voidReason: z.string().nullable().default(null),
  rfiAnswer: rfiAnswerSchema.nullable().default(null),
});
export type Form = z.infer<typeof formSchema>;

/** What the server has yet to set on a draft. */
export const NEVER_SUBMITTED = {
  number: null,
  round: 0,
  flags: [],
  submittedAt: null,
  rejectReason: null,
  rework: null,
  voidReason: null,
  rfiAnswer: null,
} satisfies Partial<Form>;

export function isEditable(status: FormStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

/** A complete form has gone to the team, and can be signed by the client. */
export const completeStatuses: FormStatus[] = ['submitted', 'approved'];

export function isComplete(status: FormStatus): boolean {
  return completeStatuses.includes(status);
}

export function isVoidable(status: FormStatus): boolean {
  return status !== 'draft' && status !== 'void';
}

/** An RFI is asked, and can be answered, once it is complete. */
export function isAskedRfi({ category, status }: Pick<Form, 'category' | 'status'>): boolean {
  return category === 'rfi' && isComplete(status);
}

/** The form as its author last left it in the editor. */
export function withRework<Of extends Form>(form: Of): Of {
  return { ...form, ...form.rework };
}

export function formTitle({ name, number }: Pick<Form, 'name' | 'number'>): string {
  return number === null ? name : `${name} #${number}`;
}

/** Whether dropping `mine` in favour of `kept` would lose anything that was filled in. */
export function holdsOtherAnswers(mine: Answers, kept: Answers): boolean {
  return Object.entries(mine).some(
    ([key, answer]) => !isBlank(answer) && !isEqual(answer, kept[key]),
  );
}
