export type { ClientError, ClientErrorCode } from '@/services/api-errors';
