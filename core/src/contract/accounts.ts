import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { idSchema, instantSchema } from './fields.ts';
import type { RouteTable } from './route.ts';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

const BAD_EMAIL = 'Enter an e-mail address like name@example.com';
export const emailSchema = z
  .string({ error: BAD_EMAIL })
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, BAD_EMAIL)
  .pipe(z.email({ pattern: z.regexes.email, error: BAD_EMAIL }));

const SHORT_PASSWORD = `Use at least ${MIN_PASSWORD_LENGTH} characters`;
const LONG_PASSWORD = `Use at most ${MAX_PASSWORD_LENGTH} characters`;
const newPasswordSchema = z
  .string({ error: SHORT_PASSWORD })
  .min(MIN_PASSWORD_LENGTH, SHORT_PASSWORD)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD);

const NO_PASSWORD = 'Enter your password';
const passwordSchema = z
  .string({ error: NO_PASSWORD })
  .min(1, NO_PASSWORD)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD);

const localeSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[a-zA-Z0-9]{1,8}){0,8}$/, 'Use a locale like en-GB');

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  locale: z.string(),
  /** False for an account that has only ever used mailed codes. */
  hasPassword: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const challengeSchema = z.object({ challengeId: idSchema });

export const magicLinkSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});
export const signUpSchema = magicLinkSchema.extend({
  password: newPasswordSchema,
});
export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

const BAD_CODE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`;
export const confirmationSchema = challengeSchema.extend({
  /** The mailed digits, or the longer secret of the mailed link. */
  code: z
    .string({ error: BAD_CODE })
    .trim()
    .regex(/^[\w-]{6,64}$/, BAD_CODE),
  /**
   * Set by a phone that opens a link which it did not ask for. The sign-up may be
   * a stranger's, so the new account must not get its password.
   */
  discardPassword: z.boolean().optional(),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  /** Not needed just after signing in with a mailed code, or with no password. */
  currentPassword: passwordSchema.optional(),
});

/** The mailed link's page opens the app here, adding `?challengeId=…&code=…`. */
export const APP_SIGN_IN_LINK = 'noonwatt://sign-in';

/** Reads a link that opened the app. A phone's `URL` cannot parse our scheme. */
export function parseSignInLink(link: string): Confirmation | null {
  const found = /\/sign-in\/?[?#]challengeId=([\w-]+)&code=([\w-]+)$/.exec(
    link,
  );
  const parts = { challengeId: found?.[1], code: found?.[2] };
  return confirmationSchema.safeParse(parts).data ?? null;
}

export const accountErrors = {
  signedOut: () => new ApiError(401, 'signed_out', 'Sign in to continue.'),
  wrongCredentials: () =>
    new ApiError(
      401,
      'wrong_credentials',
      'That e-mail address and password do not match.',
    ),
  wrongCode: () =>
    new ApiError(400, 'wrong_code', 'That code is not right. Try again.'),
  codeExpired: () =>
    new ApiError(
      400,
      'code_expired',
      'That code no longer works. Ask for a new one.',
    ),
  wrongCurrentPassword: () =>
    new ApiError(
      400,
      'wrong_current_password',
      'Enter your current password. If you forgot it, sign in with an e-mailed code first.',
    ),
};

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: 'auth/sign-up',
    access: 'public',
    summary: 'Start an account; mails a code and a link',
    body: signUpSchema,
    reply: challengeSchema,
  },
  requestMagicLink: {
    method: 'POST',
    path: 'auth/magic-link',
    access: 'public',
    summary: 'Mail a code and a link that sign in without a password',
    body: magicLinkSchema,
    reply: challengeSchema,
  },
  confirmCode: {
    method: 'POST',
    path: 'auth/confirm',
    access: 'public',
    summary: 'Trade a mailed code for a token',
    body: confirmationSchema,
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: 'auth/sign-in',
    access: 'public',
    summary: 'Trade an address and password for a token',
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: 'auth/sign-out',
    access: 'user',
    summary: 'Revoke the token of this call',
  },
  getMe: {
    method: 'GET',
    path: 'me',
    access: 'user',
    summary: 'The signed-in user',
    reply: userSchema,
  },
  setPassword: {
    method: 'PUT',
    path: 'me/password',
    access: 'user',
    summary: 'Set a new password and sign out everywhere else',
    body: passwordChangeSchema,
    reply: userSchema,
  },
} as const satisfies RouteTable;
