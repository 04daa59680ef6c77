import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { SECOND } from '../../../domain/time/durations.js';

/** Sends plain text through the server at `smtp://user:password@host:587` or `smtps://…:465`. */
export const createMailer = ({ url, from, requireTLS }) => {
  // Taken apart here so that no option in the address can switch TLS off.
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    // Left to itself it greets as [127.0.0.1], which some relays refuse.
    name: parseAddresses(from)[0].address.split('@')[1],
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS,
    auth: username && { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }),
    /** Connects and signs in, and sends nothing. */
    verify: () => transport.verify(),
  };
};
