import type { Message } from '@plotside/contract';

/** Merges two lists into feed order. An unchanged message keeps its object identity. */
export function mergeMessageLists(
  existing: readonly Message[],
  incoming: readonly Message[],
): Message[] {
  const bySequence = new Map(existing.map((message) => [message.sequence, message]));
  for (const message of incoming) {
    const knownRevision = bySequence.get(message.sequence)?.revision ?? -1;
    if (message.revision > knownRevision) bySequence.set(message.sequence, message);
  }
  return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
}
