// Writes timeZones.json from Node's own zone data, which a phone's JavaScript cannot list:
// node assets/listTimeZones.mjs
import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';

const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const zones = {};

for (const region of letters.flatMap((first) => letters.map((second) => first + second))) {
  const locale = new Intl.Locale('und', { region });
  if (locale.region !== region) continue;
  for (const timeZone of locale.getTimeZones?.() ?? locale.timeZones ?? []) {
    const clock = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
      .formatToParts()
      .find(({ type }) => type === 'timeZoneName').value;
    zones[timeZone] = [countryNames.of(region), clock];
  }
}

const json = await format(JSON.stringify(zones), { parser: 'json', printWidth: 100 });
await writeFile(new URL('timeZones.json', import.meta.url), json);
