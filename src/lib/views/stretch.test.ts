import { expect, test } from 'vitest';

import { slid, stretchAt } from './stretch';

test('scrolling through 2,000 rows and back, the stretch holds the screen and stays short', () => {
  const down = Array.from({ length: 399 }, (_, step) => step * 5);
  let stretch = stretchAt(0, 2000);
  for (const first of [...down, ...[...down].reverse()]) {
    const viewport = { first, last: first + 9 };
    for (let next = slid(stretch, viewport); next; next = slid(stretch, viewport)) stretch = next;
    expect(stretch.from).toBeLessThanOrEqual(Math.max(0, first - 10));
    expect(stretch.to).toBeGreaterThan(viewport.last + 10);
    expect(stretch.to - stretch.from).toBeLessThan(200);
  }
});
