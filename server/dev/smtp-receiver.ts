import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/mailer.js';

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startSmtpReceiver() {
  const mails: Mail[] = [];
  let isAvailable = true;
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      const refusal = Object.assign(new Error('Service not available'), { responseCode: 421 });
      callback(isAvailable ? undefined : refusal);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo)
          mails.push({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  // A client that disconnects in the middle of a mail is not a fault of the receiver.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.server.address() as AddressInfo;
  return {
    mails,
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    /** Starts or ends an outage. The port stays bound, so no other process can take it meanwhile. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
