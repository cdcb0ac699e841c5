import type { Mailer } from '../src/mailer.ts';

export const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  },
};
