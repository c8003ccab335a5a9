import { expect, test } from 'vitest';

import { applyTouchMove, clampTranslation, MAX_ZOOM_SCALE, NO_ZOOM } from './zoom';

const createTouches = (...xValues: number[]) => xValues.map((x) => ({ x, y: 0 }));

test('a pinch keeps the image point between the touches fixed', () => {
  const zoom = applyTouchMove(NO_ZOOM, createTouches(40, 60), createTouches(30, 70));
  expect(zoom).toEqual({ scale: 2, x: -50, y: 0 });
});

test.each([
  [1000, MAX_ZOOM_SCALE],
  [10, 1],
])('a pinch from a distance of 100 to %i is clamped to scale %i', (distance, expected) => {
  const zoom = applyTouchMove(NO_ZOOM, createTouches(0, 100), createTouches(0, distance));
  expect(zoom.scale).toBe(expected);
});

test('a single touch pans without scaling', () => {
  const zoom = applyTouchMove({ scale: 2, x: 0, y: 0 }, createTouches(10), createTouches(40));
  expect(zoom).toEqual({ scale: 2, x: 30, y: 0 });
});

test('lifting one of two touches does not move the image', () => {
  const zoom = { scale: 2, x: 5, y: 0 };
  expect(applyTouchMove(zoom, createTouches(0, 100), createTouches(100))).toEqual(zoom);
});

test('translation is limited to the overflow of the image on each axis', () => {
  const image = { width: 1600, height: 1200 };
  const viewport = { width: 400, height: 800 };
  const zoom = clampTranslation({ scale: 2, x: 900, y: 900 }, image, viewport);
  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
