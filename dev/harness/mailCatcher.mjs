import { simpleParser } from 'mailparser';
import pWaitFor from 'p-wait-for';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, startListening } from './network.mjs';

const LINK_PATTERN = /https?:\/\/\S+/;
// A whole line, because eight digits of an e-mail address in the text would match too.
const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{4}[- ]?[A-HJ-NP-Z2-9]{4}$/m;
const MAIL_TIMEOUT_MS = 30_000;

/** An SMTP server that keeps each mail as `{recipient, subject, text, link, code}`. */
export async function startMailCatcher({ onMail } = {}) {
  const mails = [];

  async function receiveMail(stream, envelope) {
    const { subject, text } = await simpleParser(stream);
    const link = text.match(LINK_PATTERN)?.[0];
    const code = text.match(CODE_PATTERN)?.[0];
    const mail = { recipient: envelope.rcptTo[0].address, subject, text, link, code };
    mails.push(mail);
    onMail?.(mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => receiveMail(stream, session.envelope).then(done, done),
  });
  server.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const port = await startListening(server.server);

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    /** Removes and returns the oldest mail to `recipient` that has `part` ("link" or "code"). */
    async takeMail(recipient, part) {
      const findIndex = () => mails.findIndex((mail) => mail.recipient === recipient && mail[part]);
      await pWaitFor(() => findIndex() >= 0, {
        timeout: {
          milliseconds: MAIL_TIMEOUT_MS,
          message: `No mail with a ${part} to ${recipient}`,
        },
      });
      return mails.splice(findIndex(), 1)[0];
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
