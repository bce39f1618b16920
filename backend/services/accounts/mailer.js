import nodemailer from 'nodemailer';
import { SECOND_MS } from '#contract';
import { openOutbox } from './outbox.js';

const SMTP_PATIENCE_MS = 10 * SECOND_MS;

function openSmtp({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_PATIENCE_MS,
    greetingTimeout: SMTP_PATIENCE_MS,
    socketTimeout: SMTP_PATIENCE_MS,
  });
  return {
    deliver: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}

function openPost({ clock, config }) {
  if (config.smtpUrl) return openSmtp(config);
  return config.dataDir ? openOutbox({ clock, config }) : null;
}

// A server's own words are left out, because they can quote the recipient or the message.
const describeFailure = ({ code, command, responseCode, response, message }) => ({
  code,
  command,
  responseCode,
  reason: response ? undefined : message,
});

export function createMailer({ clock, log, config }) {
  const post = openPost({ clock, config });
  const underWay = new Set();

  async function deliver(mail) {
    try {
      if (!post && !config.onMail) throw new Error('Set an SMTP server or a data folder');
      config.onMail?.(mail);
      await post?.deliver(mail);
    } catch (error) {
      log.error({ failure: describeFailure(error) }, 'Mail could not be sent');
    }
  }

  return {
    /** Returns at once: a slow or dead mail server must not show in a reply. */
    send(mail) {
      const delivery = deliver(mail).finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    },
    idle: () => Promise.all(underWay),
    purge: (now) => post?.purge?.(now),
  };
}
