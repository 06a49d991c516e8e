import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@noonwatt/core/contract';
import type { Mail } from '../mail/mailer.ts';

interface SignInMail {
  to: string;
  code: string;
  link: string;
  /** Someone signed up with an address that has an account. */
  isRepeatSignUp: boolean;
}

const REPEAT_SIGN_UP =
  'This address already has an account. Typing the code signs you in and sets the password that you just chose. The link signs you in and keeps your old one.';

export function signInMail({
  to,
  code,
  link,
  isRepeatSignUp,
}: SignInMail): Mail {
  const paragraphs = [
    `Your Noonwatt code is ${code}`,
    `Type it in the app, or open this link on your phone:\n${link}`,
    ...(isRepeatSignUp ? [REPEAT_SIGN_UP] : []),
    `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, do not open the link or pass the code on.`,
  ];
  return { to, subject: 'Your Noonwatt code', text: paragraphs.join('\n\n') };
}
