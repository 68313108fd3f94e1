import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

interface Mail {
  recipient: string;
  replyAddress?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

/** nodemailer parses a string as an address list, and takes this form as one address. */
function toMailbox(address: string, name = ''): { name: string; address: string } {
  return { name, address };
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ recipient, replyAddress, subject, text }) {
      await transport.sendMail({
        from: toMailbox(senderAddress, 'Runeside'),
        to: toMailbox(recipient),
        replyTo: replyAddress === undefined ? undefined : toMailbox(replyAddress),
        subject,
        text,
      });
    },
  };
}
