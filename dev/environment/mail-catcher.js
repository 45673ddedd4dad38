import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { UNDELIVERABLE_DOMAIN, saveEmail } from './mailbox.js';

/** Starts a loopback SMTP server that saves each email and delivers none. It does not keep the process alive. */
export function startMailCatcher({ port, onEmail }) {
  async function receiveEmail(stream, session) {
    const { subject, text } = await simpleParser(stream);
    const email = { to: session.envelope.rcptTo[0].address, subject, text };
    saveEmail(email);
    onEmail?.(email);
  }

  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, session, callback) =>
      callback(null, { user: username }),
    onRcptTo: ({ address }, session, callback) =>
      callback(
        address.endsWith(`@${UNDELIVERABLE_DOMAIN}`)
          ? new Error('Mailbox unavailable')
          : null,
      ),
    onData: (stream, session, callback) =>
      receiveEmail(stream, session).then(() => callback(), callback),
  });
  server.on('error', error => console.error(`Mail catcher: ${error.message}`));
  server.listen(port, '127.0.0.1').unref();
}
