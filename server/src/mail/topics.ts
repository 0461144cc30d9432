import { authMail } from '../auth/mail.ts';
import { formMail } from '../forms/mail.ts';

/** Every email that the server sends, by topic. */
export const composers = { ...authMail, ...formMail };

export type Topic = keyof typeof composers;
