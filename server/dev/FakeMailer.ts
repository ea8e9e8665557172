import type { Mail, Mailer } from '../src/mail/mailer.js';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  /** While true, `send` fails like an unreachable SMTP server. */
  isFailing = false;

  constructor(private readonly print?: (text: string) => void) {}

  async send(mail: Mail): Promise<void> {
    if (this.isFailing) throw new Error('FakeMailer is failing, isFailing=true');
    this.sentMails.push(mail);
    this.print?.(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
  }
}
