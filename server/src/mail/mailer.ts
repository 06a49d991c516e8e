/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

/** Hands mail to the outside world. Features write to the `Outbox` instead. */
export abstract class Mailer {
  /** Throws when a later try might succeed. */
  abstract deliver(mail: Mail): Promise<'delivered' | 'rejected'>;
}
