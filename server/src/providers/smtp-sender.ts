import { createTransport } from 'nodemailer';
import type { OtpSender } from '../dependencies';
import { GATEWAY_TIMEOUT_MS } from './gateway-request';

export interface SmtpOptions {
  url: string;
  fromAddress: string;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** A server's reply often quotes the recipient, so only its status code is kept. */
function redactSmtpError({ message, code, command, response, responseCode }: SmtpError): Error {
  return new Error(`SMTP ${code}: ${response ? `${command} answered ${responseCode}` : message}`);
}

/** Codes and the password never cross a network unencrypted: only a loopback server needs no TLS. */
export function createSmtpSender(
  { url, fromAddress }: SmtpOptions,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): OtpSender {
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  const transport = createTransport({ url, requireTLS: !isLoopback, ignoreTLS: isLoopback });
  return {
    channels: ['email'],
    async sendCode({ contact, subject, text }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const from = { name: 'Plotside', address: fromAddress };
      const to = { name: '', address: contact.address };
      await transport.sendMail({ from, to, subject, text, signal }).catch((error: SmtpError) => {
        signal.throwIfAborted();
        throw redactSmtpError(error);
      });
    },
  };
}
