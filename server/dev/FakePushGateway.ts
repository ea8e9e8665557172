import type { PushGateway } from '../src/modules/notifications/push-gateway.js';

export class FakePushGateway implements PushGateway {
  readonly tokensByUserId = new Map<string, string>();
  readonly messages: { userId: string; title: string; body: string }[] = [];
  /** While true, every call fails like an unreachable vendor. */
  isFailing = false;

  async register(userId: string, token: string): Promise<void> {
    this.throwIfFailing();
    this.tokensByUserId.set(userId, token);
  }

  async notify(userId: string, title: string, body: string): Promise<void> {
    this.throwIfFailing();
    this.messages.push({ userId, title, body });
  }

  private throwIfFailing(): void {
    if (this.isFailing) throw new Error('FakePushGateway is failing, isFailing=true');
  }
}
