import type { Config } from '../config';
import type { OtpSender } from '../dependencies';
import { createSmsSender } from './sms-sender';
import { createSmtpSender } from './smtp-sender';

/** Routes each message to the configured sender of its channel. */
export function createOtpSender({ smsUrlTemplate, smtp }: Config): OtpSender {
  const senders = [
    ...(smsUrlTemplate ? [createSmsSender(smsUrlTemplate)] : []),
    ...(smtp ? [createSmtpSender(smtp)] : []),
  ];
  return {
    channels: senders.flatMap(({ channels }) => channels),
    async sendCode(message) {
      const { channel } = message.contact;
      const sender = senders.find(({ channels }) => channels.includes(channel));
      if (!sender) throw new Error(`The ${channel} channel is not configured`);
      await sender.sendCode(message);
    },
  };
}
