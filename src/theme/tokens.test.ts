import { describe, expect, it } from 'vitest';

import { colours, people } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function unreadable([ink, ground]) {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

describe.each(['light', 'dark'])('the %s theme keeps a contrast of 4.5', (scheme) => {
  const c = colours[scheme];

  it('for every text colour on every surface', () => {
    const inks = [c.text, c.secondary, c.primary, c.note, c.alert, c.link];
    const grounds = [c.page, c.card, c.well, c.hairline, c.primaryTint, c.noteCard, c.alertCard];
    expect(
      inks.flatMap((ink) => grounds.map((ground) => [ink, ground])).filter(unreadable),
    ).toEqual([]);
  });

  it('on filled buttons, badges and toasts', () => {
    const pairs = [
      [c.onPrimary, c.primary],
      [c.onPrimary, c.done],
      [c.done, c.card],
      [c.done, c.page],
      [c.onPrimaryCard, c.primaryCard],
      [c.onPrimaryCardSoft, c.primaryCard],
      [c.note, c.noteBadge],
      [c.onToast, c.toast],
      [c.toastAction, c.toast],
    ];
    expect(pairs.filter(unreadable)).toEqual([]);
  });

  it('in and on each person’s colour', () => {
    const pairs = people[scheme].flatMap(({ tint, text }) => [
      [text, tint],
      [text, c.card],
      [c.text, tint],
      [c.secondary, tint],
    ]);
    expect(pairs.filter(unreadable)).toEqual([]);
  });
});
