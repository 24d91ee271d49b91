import { pushDataSchema } from '@plotside/contract';
import type { PlatformServices, PushClient, SecureStore } from '@/services/platform-services';
import { browserFiles } from './files';
import { GridPinMap } from './GridPinMap';

function getStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store would refuse the key "${key}"`);
  return `secure.${key}`;
}

const secureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(getStorageKey(key))),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(getStorageKey(key), value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(getStorageKey(key))),
};

/** A tap is a window message with the push data. The preview page posts one for a clicked push. */
const push: PushClient = {
  getDevice() {
    const pushToken = localStorage.getItem('pushToken') ?? crypto.randomUUID();
    localStorage.setItem('pushToken', pushToken);
    return Promise.resolve({ pushToken, platform: 'android' });
  },
  subscribeToTaps(listener) {
    const handleMessage = (event: MessageEvent) => {
      const { data } = pushDataSchema.safeParse(event.data);
      if (data) listener(data.plotId);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
  dismissNotifications: () => Promise.resolve(),
};

export const browserPlatform: PlatformServices = {
  secureStore,
  files: browserFiles,
  push,
  backgroundTask: { setScheduled: () => Promise.resolve() },
  PinMap: GridPinMap,
  shareText: (message) => Promise.resolve(window.alert(`A phone shares this text: ${message}`)),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  openSettings: () => Promise.resolve(window.alert('A phone opens its system settings here.')),
};
