import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { flags } from '../history/flags.ts';
import type { Badge } from '../look/tokens.ts';
import { categories } from '../templates/template.ts';
import { instantSchema } from '../values/dates.ts';
import { answersSchema, isBlank, type Answers } from './answers.ts';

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

/** What the author decides. The server sets everything else. */
export const formContentSchema = z.object({
  templateId: z.uuid(),
  templateVersion: z.int32().positive(),
  values: answersSchema,
  createdAt: instantSchema,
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
});
export type Form = z.infer<typeof formSchema>;

export function isEditable(status: FormStatus): boolean {
  return status === 'draft' || status === 'rejected';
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
