/** Every limit that the app and the server enforce. Lengths are in Unicode code points. */
export const limits = {
  userNameLength: 60,
  contactLength: 254,
  plotNameLength: 40,
  cropNameLength: 60,
  varietyLength: 60,
  areaHa: 100_000,
  plotsPerFarmer: 500,

  textLength: 4000,
  photosPerMessage: 5,
  photoLongEdgePx: 1600,
  uploadBytes: 10 * 1024 * 1024,
  uploadPixels: 50_000_000,
  voiceMinimumSec: 1,
  voiceMaximumSec: 120,
  /** A recorder that is stopped at `voiceMaximumSec` produces a slightly longer file. */
  voiceOverrunSec: 2,
  waveformSamples: 64,
  pageSize: 200,
  defaultPageSize: 50,

  treatmentItems: 10,
  productLength: 100,
  noteLength: 1000,
  dose: 100_000,
  decimalPlaces: 6,
  waterVolumeLPerHa: 100_000,
  harvestIntervalDays: 365,
  reentryIntervalHours: 720,

  inviteCodeLength: 8,
  inviteLifetimeDays: 14,
  otpLength: 6,
  otpLifetimeMinutes: 10,
  otpAttempts: 5,
  unattachedMediaLifetimeDays: 30,

  requestTimeoutMs: 10_000,
  cropCheckTimeoutMs: 5000,
  sendFailures: 5,
} as const;

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;
const DAY_SEC = 86_400;

export const rateLimits = {
  otpPerContact: { maximum: 5, windowSec: HOUR_SEC },
  /** Code requests and invite checks together. A village may share one address. */
  authPerAddress: { maximum: 200, windowSec: HOUR_SEC },
  messagesPerUser: { maximum: 600, windowSec: MINUTE_SEC },
  uploadsPerUser: { maximum: 600, windowSec: MINUTE_SEC },
  cropChecksPerUser: { maximum: 600, windowSec: MINUTE_SEC },
  uploadBytesPerUser: { maximum: 1024 ** 3, windowSec: DAY_SEC },
  invitesPerUser: { maximum: 300, windowSec: DAY_SEC },
} as const;

export type RateLimitName = keyof typeof rateLimits;
