import { createTransport } from 'nodemailer';
import type { MailSender } from '../dependencies';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpSettings {
  smtpUrl: string;
  senderAddress: string;
}

export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  return {
    async send(recipientAddress, content) {
      const { smtpUrl, senderAddress } = getSettings();
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        ...content,
        from: { name: 'Tidystamp', address: senderAddress },
        to: { name: '', address: recipientAddress },
      });
    },
  };
}
