import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

/** At quality 1 the picker copies the file without decoding it. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Up to Android 9 the camera also asks for the storage permission, and rejects with this code. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** Resolves to no assets if the user cancels. The system's gallery picker needs no permission. */
export async function launchPicker(
  source: PhotoSource,
  selectionLimit: number,
): Promise<ImagePickerAsset[] | 'cameraDenied'> {
  if (source === 'gallery') {
    const { assets } = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'cameraDenied';
  return launchCameraAsync(PICKER_OPTIONS).then(
    ({ assets }) => assets ?? [],
    (error: Error & { code?: string }) => {
      if (error.code === PERMISSION_ERROR_CODE) return 'cameraDenied' as const;
      throw error;
    },
  );
}
