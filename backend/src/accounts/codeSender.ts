/** Gets a sign-in code to its owner: by mail, or through the console of a backend that only its operator can reach. */
import { createTransport } from 'nodemailer';
import type { CodeSent } from 'shared';

import { isLoopback, type Settings } from '../settings';
import { CODE_LIFE_MINUTES } from './emailCodes';

/** The app gives up after 10 s, and should hear why before that. */
const SMTP_TIMEOUT_MS = 8000;
const SMTP_TIMEOUTS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];

export type ShowCode = (email: string, code: string) => void;

export interface CodeSender {
  delivery: CodeSent['codeDelivery'];
  send: (email: string, code: string) => unknown;
}

const printCode: ShowCode = (email, code) =>
  console.info(`Sign-in code for ${email}: ${code}`);

function mailSender(smtpUrl: string, from: string): CodeSender {
  // With a URL, nodemailer takes its options from the query alone.
  const url = new URL(smtpUrl);
  for (const name of SMTP_TIMEOUTS) {
    url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    delivery: 'mail',
    send: (address, code) =>
      transport.sendMail({
        from,
        to: { name: '', address },
        subject: `${code} is your Dj Beat Making code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, within ${CODE_LIFE_MINUTES} minutes.`,
          'If you did not ask for it, ignore this mail.'
        ].join('\n\n')
      })
  };
}

/** Null when others can reach the backend and it has no mail server. */
export function codeSender(
  { smtpUrl, mailFrom, host, publicUrl, proxyHops }: Settings,
  showCode = printCode
): CodeSender | null {
  const publicHost = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  if (smtpUrl) {
    const from = mailFrom ?? `Dj Beat Making <no-reply@${publicHost}>`;
    return mailSender(smtpUrl, from);
  }
  const isPrivate = isLoopback(host) && isLoopback(publicHost) && !proxyHops;
  return isPrivate ? { delivery: 'console', send: showCode } : null;
}
