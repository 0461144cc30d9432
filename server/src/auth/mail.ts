import { CODE_MINUTES } from '@triplicate/domain/auth/sign-in';
import type { Composer } from '../mail/letter.ts';
import { issueCode } from './codes.ts';

const signInCode: Composer = async (services, mail) => {
  const code = await issueCode(services, mail.recipient);

  return {
    subject: `${code} is your Triplicate sign-in code`,
    sender: 'Triplicate',
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `It works once, for ${CODE_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
    ],
  };
};

export const authMail = { signInCode };
