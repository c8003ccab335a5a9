import { beforeEach, expect, it } from 'vitest';

import { clearToasts, showToast, useToasts } from './toasts';

const actions = [{ label: 'Undo', onPress() {} }];
const texts = () => useToasts.getState().toasts.map((toast) => toast.text);

beforeEach(clearToasts);

it('replaces a plain toast, and keeps one that waits for an answer', () => {
  showToast({ text: 'Deleted', actions });
  showToast({ text: 'Not sent', sticky: true });
  showToast({ text: 'Copied' });
  showToast({ text: 'Saved' });
  expect(texts()).toEqual(['Deleted', 'Not sent', 'Saved']);
});

it('keeps only the latest toast with a key', () => {
  showToast({ text: 'Deleted', actions });
  showToast({ text: 'Bins done', key: 'tick', actions });
  showToast({ text: 'Lunches done', key: 'tick', actions });
  expect(texts()).toEqual(['Deleted', 'Lunches done']);
});
