import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import type { Mailer } from '../../mail/mailer.js';
import { renderMail } from '../../mail/render-mail.js';
import { users } from '../users/tables.js';
import type { PushGateway } from './push-gateway.js';

/** Delivers notifications as mail, to users who have not turned that off. */
export class EmailPushGateway implements PushGateway {
  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
  ) {}

  /** Mail is addressed by the user's e-mail, so there is no device to register. */
  async register(): Promise<void> {}

  async notify(userId: string, title: string, body: string): Promise<void> {
    const [recipient] = await this.db
      .select({ email: users.email })
      .from(users)
      .where(
        and(
          eq(users.id, userId),
          eq(users.status, 'active'),
          eq(users.emailNotificationsEnabled, true),
        ),
      );
    if (!recipient) return;
    const mail = await renderMail({
      to: recipient.email,
      subject: title,
      heading: title,
      paragraphs: [body, 'Open Noren on your phone to see it.'],
      footnote: 'You can turn these e-mails off in Noren, under Settings.',
    });
    await this.mailer.send(mail);
  }
}
