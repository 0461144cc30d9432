import * as z from 'zod';
import { emailSchema, longText, shortText } from '../values/text.ts';
import { whenEmpty } from './request.ts';

export const newLinkSchema = z.object({ recipient: emailSchema });

const name = shortText.min(1, whenEmpty.name);

/** `ink` is a picture of the signature. */
export const signingSchema = z.object({ name, ink: z.base64().min(1, whenEmpty.ink) });
export type SigningAnswer = z.infer<typeof signingSchema>;

export const decliningSchema = z.object({ name, reason: longText.trim().min(1, whenEmpty.reason) });
export type DecliningAnswer = z.infer<typeof decliningSchema>;
