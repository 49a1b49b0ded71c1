import nodemailer from 'nodemailer';

/**
 * @typedef {object} MailSender
 * @property {(mail: { to, subject, text, html?, messageId? }) => Promise<unknown>} send
 * @property {() => void} close
 */

/** @returns {MailSender} */
export function createSmtpMailSender({ url, from, requireTls = false }) {
  const address = new URL(url);
  if (requireTls) {
    address.searchParams.set('requireTLS', 'true');
    address.searchParams.delete('ignoreTLS');
  }
  const transport = nodemailer.createTransport(address.href, {
    from,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return { send: (mail) => transport.sendMail(mail), close: () => transport.close() };
}
