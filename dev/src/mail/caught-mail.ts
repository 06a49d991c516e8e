export interface CaughtMail {
  /** The envelope's recipients, in lower case. */
  to: string[];
  from: string;
  messageId: string | undefined;
  subject: string;
  text: string;
  html: string;
  /** The six-digit code in the text, if it holds one. */
  code: string | undefined;
  /** The first web address in the text, if it holds one. */
  link: string | undefined;
}
