import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { resizePhoto } from '@/components/photos/resize-photo';
import { selectDraftPhotos } from '@/store/photos';
import { startOfflinePhone } from './offline-phone';

jest.mock('@/components/photos/resize-photo', () => ({ resizePhoto: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
configure({ asyncUtilTimeout: 30_000 });

let phone;

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const addCacheFile = () => phone.device.files.addCacheFile(Buffer.from('photo'));
const listDraftFileNames = () =>
  selectDraftPhotos(phone.device.state, phone.plotId).map(({ fileName }) => fileName);
const createPickerResult = (fileName) => ({
  canceled: false,
  assets: [{ uri: addCacheFile(), width: 8160, height: 6144, fileName }],
});

beforeEach(async () => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  resizePhoto.mockImplementation(async () => ({ uri: addCacheFile(), width: 1600, height: 1205 }));
  phone = await startOfflinePhone();
  await act(async () => phone.navigation.navigate('Feed', { plotId: phone.plotId }));
});
afterEach(() => phone.stop());

test.each([
  ['camera', () => ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })],
  [
    'Android 9 storage',
    () =>
      ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  ],
])('a denied %s permission leads to Settings and leaves the gallery', async (_, denyPermission) => {
  denyPermission();
  await pressButton('Add photo');
  await pressButton('Camera');
  await pressButton('Open Settings');
  expect(phone.platform.openSettings).toHaveBeenCalled();

  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult('leaf.jpg'));
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Photo 1: Waiting for a signal' });
  expect(listDraftFileNames()).toEqual(['leaf.jpg']);
  await waitFor(() => expect(phone.device.files.cacheDirectory.size).toBe(0));
});

test('after Android kills the app behind the camera, the plot and draft return with the photo', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult('first.jpg'));
  await pressButton('Add photo');
  await pressButton('Gallery');
  await screen.findByRole('button', { name: /^Photo 1/ });
  fireEvent.changeText(screen.getByPlaceholderText('What do you see?'), 'Brown spots');
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await pressButton('Add photo');
  await pressButton('Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult('second.jpg'));
  await phone.restartApp();
  await screen.findByRole('button', { name: /^Photo 2/ });
  expect(screen.getByDisplayValue('Brown spots')).toBeOnTheScreen();
  expect(listDraftFileNames()).toEqual(['first.jpg', 'second.jpg']);
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Review 2 unsent photos' });

  await phone.restartApp();
  expect(phone.navigation.getCurrentRoute().name).toBe('Plots');
});

test('a full phone is named as the reason why a photo was left out', async () => {
  resizePhoto.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('leaf.jpg'));
  await pressButton('Add photo');
  await pressButton('Camera');
  await screen.findByText('Your phone is full. Free some space and try again.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
