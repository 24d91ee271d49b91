import type { z } from 'zod';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` placeholders for the fields of `params`. */
  path: string;
  summary: string;
  /** Whether the route is served without a bearer token. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON body of a 200. A route with neither `response` nor `fileTransfer` answers 204. */
  response?: z.ZodType;
  /** `upload` takes the multipart field `file`; `download` answers with the file. */
  fileTransfer?: 'upload' | 'download';
}
