// Thread behaviour that exists only on phones.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { at, press, settled, startFamily } from './phone';

async function openThread() {
  const family = await startFamily();
  const itemId = await family.insert('items', { title: 'Pharmacy', dueAt: at('18:00') });
  await family.insert('notes', { itemId, body: 'They only had half.' });
  const device = await family.openApp(family.mayaId);
  await press('item-open');
  return { family, device };
}

beforeEach(() => jest.useFakeTimers());

test('a long press on a note opens its menu', async () => {
  await openThread();
  await settled(() => fireEvent(screen.getByTestId('note-body'), 'longPress'));
  expect(screen.getByTestId('note-copy')).toBeOnTheScreen();
});

test('a photo taken while the app was destroyed returns to its note draft', async () => {
  const { family, device } = await openThread();
  device.photoPicker.pick = () => new Promise(() => {});
  await press('note-photos');
  await press('choice-camera');

  device.photoPicker.pendingResult = [{ uri: 'camera.jpg', width: 4, height: 3 }];
  await family.restartApp(device);
  expect(await screen.findByTestId('picked-photo')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  const createTouchEvent = (...xValues) => {
    const touches = xValues.map((x) => ({ pageX: x, pageY: 400, locationX: x, locationY: 400 }));
    return { nativeEvent: { ...touches[0], touches } };
  };

  test('a pinch zooms the photo in the viewer', async () => {
    const { device } = await openThread();
    device.photoPicker.answer = [{ uri: 'camera.jpg', width: 4, height: 3 }];
    for (const testId of ['note-photos', 'choice-camera', 'picked-photo']) await press(testId);
    const layoutEvent = { nativeEvent: { layout: { width: 400, height: 800 } } };
    await settled(() => fireEvent(screen.getByTestId('viewer-pages'), 'layout', layoutEvent));

    fireEvent(screen.getByTestId('zoom-view'), 'responderStart', createTouchEvent(150, 250));
    fireEvent(screen.getByTestId('zoom-view'), 'responderMove', createTouchEvent(100, 300));
    expect(screen.getByTestId('zoom-content')).toHaveStyle({
      transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
    });
  });
}
