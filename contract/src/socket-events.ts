import { z } from 'zod';
import type { ErrorResponse } from './errors';
import { messageSchema, type MessageAck, type SendMessageRequest } from './schemas/messages';
import { plotDetailsSchema, plotStatusSchema } from './schemas/plots';
import { counterSchema, idSchema } from './schemas/primitives';
import { treatmentItemSchema } from './schemas/recommendations';

export const serverEventSchemas = {
  'message:new': messageSchema,
  'message:updated': messageSchema,
  /** Follows a photo message's `message:new`, once per photo, for the other side only. */
  'media:thumbnail': z.object({
    messageId: idSchema,
    key: idSchema,
    /** WebP. Socket.IO delivers a Buffer under Node and an ArrayBuffer elsewhere. */
    content: z.union([z.instanceof(Uint8Array<ArrayBufferLike>), z.instanceof(ArrayBuffer)]),
  }),
  'treatment:completed': treatmentItemSchema,
  'plot:status': z.object({ plotId: idSchema, status: plotStatusSchema }),
  /** A plot was created, changed, or became visible to the receiver. */
  'plot:updated': plotDetailsSchema,
  /** A plot was deleted or is no longer visible to the receiver. */
  'plot:removed': z.object({ plotId: idSchema }),
  'plot:read': z.object({ plotId: idSchema, userId: idSchema, sequence: counterSchema }),
} as const;

export type ServerEventName = keyof typeof serverEventSchemas;

export type ServerEventPayload<Name extends ServerEventName> = z.infer<
  (typeof serverEventSchemas)[Name]
>;

export type ServerToClientEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayload<Name>) => void;
};

export interface ClientToServerEvents {
  'message:send': (
    request: SendMessageRequest,
    acknowledge: (response: MessageAck | ErrorResponse) => void,
  ) => void;
}
