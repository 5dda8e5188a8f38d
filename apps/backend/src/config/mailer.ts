import { createTransport } from 'nodemailer';
import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import type { Context } from './context';
import type { Settings } from './settings';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 10_000, socketTimeout: 15_000 };
/** The status codes for an unknown mailbox or domain, and for a malformed or moved address. */
const NO_SUCH_ADDRESS = /^5\d\d[ -]5\.1\.(1|2|3|6|10) /;

export const openMailer = ({ SMTP_URL, MAIL_FROM }: Settings) =>
  createTransport({ url: SMTP_URL, ...TIMEOUTS }, { from: MAIL_FROM });

export function isUnknownRecipient(error: unknown) {
  const { command, response = '' } = error as SMTPError;
  return command === 'RCPT TO' && NO_SUCH_ADDRESS.test(response);
}

/** What of a failure may be logged. The mail server's own words can quote the address. */
export function describeMailError(error: unknown) {
  const { code, command, responseCode } = error as SMTPError;
  return { code, command, responseCode };
}

/** Tells the operator of a wrong SMTP_URL before a user meets it. */
export const checkMailer = ({ mailer, logger }: Context) =>
  mailer.verify().catch((error: unknown) => {
    logger.warn('The mail server at SMTP_URL cannot be used.', describeMailError(error));
  });
