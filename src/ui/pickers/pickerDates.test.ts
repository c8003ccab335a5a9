import { afterEach, expect, it, vi } from 'vitest';

import { fromPickerDate, toPickerDate } from './pickerDates';

afterEach(() => vi.unstubAllEnvs());

it.each(['America/New_York', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'gives back the day and the time that it was given, on a phone in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (const day of ['2027-01-01', '2027-03-14', '2027-09-05', '2028-02-29']) {
      expect(fromPickerDate('date', toPickerDate('date', day))).toBe(day);
    }
    for (const time of ['00:00', '02:30', '23:59']) {
      expect(fromPickerDate('time', toPickerDate('time', time))).toBe(time);
    }
  },
);
