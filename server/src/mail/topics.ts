import { approvalMail } from '../approvals/mail.ts';
import { authMail } from '../auth/mail.ts';
import { companyMail } from '../company/mail.ts';
import { formMail } from '../forms/mail.ts';
import { purchasingMail } from '../purchasing/mail.ts';
import { signatureMail } from '../signatures/mail.ts';
import { ticketMail } from '../tickets/mail.ts';
import { timecardMail } from '../timecards/mail.ts';

/** Every email that the server sends, by topic. */
export const composers = {
  ...authMail,
  ...formMail,
  ...approvalMail,
  ...timecardMail,
  ...ticketMail,
  ...purchasingMail,
  ...signatureMail,
  ...companyMail,
};

export type Topic = keyof typeof composers;
