import * as z from 'zod';
import type { Badge } from '../look/tokens.ts';
import type { Template } from '../templates/template.ts';
import { calendarDateSchema, instantSchema, type CalendarDate } from '../values/dates.ts';
import { longText, shortText } from '../values/text.ts';
import type { Answers } from './answers.ts';

export const rfiStates = ['open', 'overdue', 'answered'] as const;
export type RfiState = (typeof rfiStates)[number];

export const rfiBadges: Record<RfiState, Badge> = {
  open: { label: 'Open', tone: 'violet' },
  overdue: { label: 'Overdue', tone: 'red' },
  answered: { label: 'Answered', tone: 'green' },
};

export const newRfiAnswerSchema = z.object({
  text: longText.trim().min(1, 'Enter the answer'),
  answeredBy: shortText.min(1, 'Say who gave the answer'),
});
export type NewRfiAnswer = z.infer<typeof newRfiAnswerSchema>;

export const rfiAnswerSchema = newRfiAnswerSchema.extend({ answeredAt: instantSchema });
export type RfiAnswer = z.infer<typeof rfiAnswerSchema>;

/** The date by which an RFI needs its answer. Templates made from the library's keep its key. */
export function neededByOf(
  { category }: Pick<Template, 'category'>,
  answers: Answers,
): CalendarDate | null {
  if (category !== 'rfi') return null;
  return calendarDateSchema.safeParse(answers.neededBy).data ?? null;
}
