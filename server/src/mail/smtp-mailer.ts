import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND } from '@noonwatt/core/time';
import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import { Settings } from '../settings/settings.ts';
import { type Mail, Mailer } from './mailer.ts';

const TIMEOUT_MS = 10 * SECOND;

/** Status 5.7.x, such as "relay access denied", comes in reply to the recipient. */
const POLICY_REFUSAL = /^\d{3}[ -]5\.7\./;

/** A refused login or sender is ours to mend, so only this failure is final. */
const unknownRecipient = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550),
  response: z.string().refine(text => !POLICY_REFUSAL.test(text)),
});

@Injectable()
export class SmtpMailer extends Mailer implements OnApplicationShutdown {
  private readonly transport: Transporter;
  private readonly hostname: string;

  constructor({ smtpUrl, mailFrom, publicUrl }: Settings) {
    super();
    this.hostname = new URL(publicUrl).hostname;
    this.transport = createTransport(
      {
        url: smtpUrl,
        pool: true,
        // The outbox does the retrying.
        maxRequeues: 1,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: mailFrom },
    );
  }

  async deliver(
    mail: Mail,
    messageId: string,
  ): Promise<'delivered' | 'rejected'> {
    try {
      await this.transport.sendMail({
        ...mail,
        messageId: `<${messageId}@${this.hostname}>`,
      });
      return 'delivered';
    } catch (error) {
      if (unknownRecipient.safeParse(error).success) return 'rejected';
      throw error;
    }
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
