import nodemailer from 'nodemailer';

/**
 * @typedef {object} MailSender
 * @property {(mail: { to, subject, text, html?, messageId? }) => Promise<unknown>} send
 * @property {() => void} close
 */

// Left alone, nodemailer waits minutes for a stalled server, and every other job waits behind it.
const TIMEOUTS = { connectionTimeout: 15_000, socketTimeout: 60_000 };

/** Whether a server that is working turned away this recipient or this message. */
export const isRefusal = (error) => ['RCPT TO', 'DATA'].includes(error.command);

export const isFinalRefusal = (error) => isRefusal(error) && error.responseCode >= 500;

/** For a job's `catch`: a mail that was refused for good is not tried again. */
export function retryUnlessFinal(error) {
  if (!isFinalRefusal(error)) throw error;
}

/** @returns {MailSender} */
export function createSmtpMailSender({ url, from, requireTls = false }) {
  const address = new URL(url);
  // A mail server on the same machine usually offers STARTTLS with a certificate that nobody signed.
  address.searchParams.set(requireTls ? 'requireTLS' : 'ignoreTLS', 'true');
  const transport = nodemailer.createTransport(
    { url: address.href, ...TIMEOUTS },
    {
      from,
      headers: { 'Auto-Submitted': 'auto-generated' },
      disableFileAccess: true,
      disableUrlAccess: true,
    }
  );
  return { send: (mail) => transport.sendMail(mail), close: () => transport.close() };
}
