/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

/** Hands mail to the outside world. Features write to the `Outbox` instead. */
export abstract class Mailer {
  /**
   * Throws when a later try might succeed. Every try has the same `messageId`,
   * by which mail programs can drop a repeat.
   */
  abstract deliver(
    mail: Mail,
    messageId: string,
  ): Promise<'delivered' | 'rejected'>;
}
