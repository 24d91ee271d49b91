import type { CodeMessage, OtpSender } from '@plotside/server/dependencies';

export interface RecordingOtpSender extends OtpSender {
  messages: CodeMessage[];
  getLatestCode(address: string, purpose?: CodeMessage['purpose']): string | undefined;
}

/** Keeps codes in memory and passes one line per code to `writeLine`. */
export function createRecordingOtpSender(writeLine?: (line: string) => void): RecordingOtpSender {
  const messages: CodeMessage[] = [];
  return {
    channels: ['sms', 'email'],
    messages,
    sendCode(message) {
      messages.push(message);
      writeLine?.(`[${message.purpose}] contact=${message.contact.address} code=${message.code}`);
      return Promise.resolve();
    },
    getLatestCode: (address, purpose = 'otp') =>
      messages.findLast(
        (message) => message.contact.address === address && message.purpose === purpose,
      )?.code,
  };
}
