import { Linking, Platform, Share } from 'react-native';
import type { PlatformServices } from '../platform-services';
import { nativeBackgroundTask } from './background-task';
import { buildSettings } from './build-settings';
import { deleteTemporaryFile, nativeFiles } from './files';
import { NativePinMap } from './NativePinMap';
import { nativePush } from './push';
import { nativeSecureStore } from './secure-store';

export const nativePlatform: PlatformServices = {
  secureStore: nativeSecureStore,
  files: nativeFiles,
  push: nativePush,
  backgroundTask: nativeBackgroundTask,
  // MapView crashes on Android without an API key. iOS uses Apple Maps, which needs none.
  PinMap: Platform.OS === 'ios' || buildSettings.hasAndroidMapKey ? NativePinMap : null,
  shareText: (message) => Share.share({ message }),
  deleteTemporaryFile,
  openSettings: () => Linking.openSettings(),
};
