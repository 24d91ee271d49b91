import type { ServerDependencies } from '@plotside/server/dependencies';
import { createLogger } from '@plotside/server/logger';
import { createDiskStorage } from '@plotside/server/providers/disk-storage';
import { createRecordingOtpSender } from './otp-sender';
import { fileNameClassifier } from './photo-classifier';
import { createRecordingPushGateway } from './push-gateway';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface StandInOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Receives the `[otp]`, `[invite]` and `[push]` lines. */
  writeLine?: (line: string) => void;
}

export function createStandInDependencies({
  databaseUrl,
  mediaDirectory,
  writeLine,
}: StandInOptions) {
  return {
    settings: {
      databaseUrl,
      isClusterMode: false,
      trustedProxies: [],
      allowedOrigins: [LOOPBACK_ORIGIN_PATTERN],
      smsCountries: [],
      smsDailyLimit: 1000,
    },
    logger: createLogger('warn'),
    otpSender: createRecordingOtpSender(writeLine),
    pushGateway: createRecordingPushGateway(writeLine),
    mediaStorage: createDiskStorage(mediaDirectory),
    photoClassifier: fileNameClassifier,
  } satisfies ServerDependencies;
}
