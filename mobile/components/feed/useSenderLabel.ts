import { useAppSelector } from '@/hooks/useStore';
import type { FeedMessage } from '@/store/feed';
import { selectUser } from '@/store/session';
import { getSenderLabel } from './sender-label';

export function useSenderLabel(message: FeedMessage): string {
  return getSenderLabel(message, useAppSelector(selectUser));
}
