// Picking on a phone: the app's own picker and dialogs, over stand-ins for Expo's native modules.
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { createClient } from '../../src/auth/client';
import { ClientProvider } from '../../src/hooks';
import { usePickPhotos } from '../../src/hooks/usePhotos';
import { photoPicker } from '../../src/lib/device/photoPicker';
import { UiProvider } from '../../src/ui';
import { TestDevice } from '../standIns/device';
import { MemoryServer } from '../standIns/memoryServer';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn(() => ({ arrayBuffer: async () => new ArrayBuffer(1), delete() {} })),
}));

test('a denied camera is explained, with a way to Settings', async () => {
  const server = new MemoryServer();
  const device = new TestDevice(server).holding(server.signUp('Maya'));
  const client = createClient({ ...device.ports(), photoPicker });
  await client.started;
  await client.session.syncNow();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const wrapper = ({ children }) => (
    <ClientProvider client={client}>
      <UiProvider>{children}</UiProvider>
    </ClientProvider>
  );
  const { result } = renderHook(usePickPhotos, { wrapper });
  await act(async () => {});

  let picking;
  await act(async () => void (picking = result.current(5)));
  await act(async () => fireEvent.press(screen.getByTestId('choice-camera')));
  expect(screen.getByText('Porchnote can’t use the camera')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByTestId('confirm-yes')));
  expect(await picking).toEqual([]);
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  client.stop();
});

test.each([
  ['its size', [3000, 4000], [3000, 4000], [1200, 1600]],
  ['its size before turning it', [4000, 3000], [3000, 4000], [1200, 1600]],
  ['no size', [0, 0], [4000, 3000], [1600, 1200]],
  ['a small size', [640, 480], [640, 480], [640, 480]],
])('a photo is saved within 1,600 px when the picker reports %s', async (_, told, real, wanted) => {
  let size = real;
  const saved = jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' }));
  ImageManipulator.manipulate.mockReturnValue({
    resize({ width, height }) {
      const scale = width ? width / size[0] : height / size[1];
      size = size.map((edge) => Math.round(edge * scale));
    },
    async renderAsync() {
      const [width, height] = size;
      return { width, height, saveAsync: (how) => saved([width, height], how), release() {} };
    },
    release() {},
  });
  await photoPicker.toJpeg({ uri: 'file:///cache/picked.heic', width: told[0], height: told[1] });
  expect(saved.mock.calls).toEqual([[wanted, { format: 'jpeg', compress: 0.8 }]]);
});
