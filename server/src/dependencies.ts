import type { Readable } from 'node:stream';
import type { Contact, Device, PushData } from '@plotside/contract';
import type { Logger } from 'pino';
import type { PhotoClassifier } from './vision/photo-classifier';

export interface CodeMessage {
  purpose: 'otp' | 'invite';
  contact: Contact;
  code: string;
  /** Used by e-mail only. */
  subject: string;
  /** The translated message, which contains `code`. */
  text: string;
}

/** Delivers one-time codes and invite codes. */
export interface OtpSender {
  channels: readonly Contact['channel'][];
  sendCode(message: CodeMessage): Promise<void>;
}

export interface PushNotification extends PushData {
  userId: string;
  /** May be empty. */
  devices: readonly Device[];
  title: string;
  body: string;
  /** Starts with `plotId`. A notification replaces a displayed one that has the same key. */
  collapseKey: string;
}

/** The transport under `PushService`. */
export interface PushGateway {
  /** Rejects when delivery should be retried. */
  sendNotification(notification: PushNotification): Promise<{ invalidTokens: string[] }>;
}

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStorage {
  /** Resolves once the whole file is durable. After a failure, `deleteFile` removes any part of it. */
  writeFile(name: string, content: Buffer): Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  readFile(name: string, range?: ByteRange): Promise<Readable | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface ServerSettings {
  databaseUrl: string;
  /** Whether several server processes share the database and the media directory. */
  isClusterMode: boolean;
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Browser origins that may call the API. The phone app needs none. */
  allowedOrigins: (string | RegExp)[];
  /** ISO 3166-1 alpha-2 codes that may receive SMS. Empty means every country. */
  smsCountries: string[];
  smsDailyLimit: number;
}

export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  otpSender: OtpSender;
  pushGateway: PushGateway;
  mediaStorage: MediaStorage;
  photoClassifier: PhotoClassifier;
}
