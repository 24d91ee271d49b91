import { usePushNotifications } from '@/hooks/usePushNotifications';

/** Runs the effects that need a signed-in user and a ready navigator. */
export function SignedInEffects() {
  usePushNotifications();
  return null;
}
