import { usePendingPhotos } from '@/components/photos/usePendingPhotos';
import { useVoiceSession } from '@/components/voice/useVoiceSession';
import { usePushNotifications } from '@/hooks/usePushNotifications';

/** Runs the effects that need a signed-in user and a ready navigator. */
export function SignedInEffects() {
  usePushNotifications();
  usePendingPhotos();
  useVoiceSession();
  return null;
}
