import nodemailer from 'nodemailer';

/**
 * Sends plain-text mail. `send` rejects when the mail was not accepted.
 * @typedef {{ send: (mail: { to: string, subject: string, text: string }) => Promise<void> }} Mail
 */

/** @returns {Mail} */
export function createSmtpMail({ SMTP_URL, MAIL_FROM }) {
  // Someone is waiting for their code, and nodemailer's own timeouts are minutes long.
  const url = new URL(SMTP_URL);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, '8000');
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: MAIL_FROM, to: { address: to }, subject, text });
    },
  };
}
