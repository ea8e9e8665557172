export interface PushGateway {
  register(userId: string, token: string): Promise<void>;
  notify(userId: string, title: string, body: string): Promise<void>;
}
