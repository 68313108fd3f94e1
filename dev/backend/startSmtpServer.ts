import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** The envelope's recipients. */
  recipients: string[];
  content: ParsedMail;
}

export interface LocalSmtpServer {
  url: string;
  /** While false, the server refuses each recipient with a temporary error. */
  isAccepting: boolean;
  stop: () => Promise<void>;
}

/** Listens on a free loopback port, and delivers each mail only to `onMail`. */
export async function startSmtpServer(
  onMail: (mail: ReceivedMail) => void,
): Promise<LocalSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (localServer.isAccepting) return callback();
      callback(Object.assign(new Error(`<${address}> is unavailable`), { responseCode: 450 }));
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((content) => {
        onMail({ recipients, content });
        callback();
      }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const localServer: LocalSmtpServer = {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    isAccepting: true,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return localServer;
}
