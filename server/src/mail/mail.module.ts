import { Module } from '@nestjs/common';
import { MailSender } from './mail-sender.ts';
import { Mailer } from './mailer.ts';
import { SmtpMailer } from './smtp-mailer.ts';

@Module({ providers: [MailSender, { provide: Mailer, useClass: SmtpMailer }] })
export class MailModule {}
