import type { Settings } from '../settings/settings';
import type { Mailer } from './mailer';

/** Shorter than the app's request timeout, so that the app hears of the failure. */
const SMTP_TIMEOUT_MS = 10_000;

/** Returns null unless both `SMTP_URL` and `MAIL_FROM` are set. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL || !MAIL_FROM) {
    return null;
  }
  return {
    async sendMail(mail) {
      // Mail is rare, so the library is not loaded at start-up.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
