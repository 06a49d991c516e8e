import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from './caught-mail.ts';

const HOST = '127.0.0.1';
const WAIT_TIMEOUT_MS = 20_000;

/** A real SMTP server on loopback that keeps what it receives. */
export class MailCatcher {
  /** Every mail so far, oldest first. */
  readonly mails: CaughtMail[] = [];

  private readonly taken = new Set<CaughtMail>();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private server: SMTPServer | undefined;
  private port = 0;

  static async start(): Promise<MailCatcher> {
    const catcher = new MailCatcher();
    await catcher.start();
    return catcher;
  }

  /** The value for the server's `SMTP_URL`. It outlives a stop and a start. */
  get url(): string {
    return `smtp://${HOST}:${this.port}`;
  }

  async start(): Promise<void> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      // Stopping stands for an outage, so pooled connections are cut at once.
      closeTimeout: 1,
      onData: (stream, { envelope }, done) => {
        const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
        this.keep(stream, to).then(() => done(), done);
      },
    });
    // A client that hangs up mid-mail is no fault of the catcher.
    server.on('error', () => undefined);
    const listener = server.listen(this.port, HOST);
    await once(listener, 'listening');
    // A TCP listener's address is never a pipe's name.
    this.port = (listener.address() as AddressInfo).port;
    this.server = server;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>(resolve => server.close(resolve));
  }

  /** The oldest mail to an address that no earlier call gave, once it is in. */
  async next(address: string): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const mail = this.mails.find(
        each =>
          each.to.includes(address.toLowerCase()) && !this.taken.has(each),
      );
      if (mail) {
        this.taken.add(mail);
        return mail;
      }
      await once(this.events, 'mail', { signal }).catch(cause => {
        throw new Error(`No mail came for ${address}.`, { cause });
      });
    }
  }

  private async keep(
    stream: Parameters<typeof simpleParser>[0],
    to: string[],
  ): Promise<void> {
    const {
      from,
      messageId,
      subject = '',
      text = '',
      html,
    } = await simpleParser(stream);
    this.mails.push({
      to,
      from: from?.text ?? '',
      messageId,
      subject,
      text,
      html: html || '',
      code: /(?<!\S)\d{6}\b/.exec(text)?.[0],
      link: /https?:\/\/\S+/.exec(text)?.[0],
    });
    this.events.emit('mail');
  }
}
