import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { byId, byText, expect, expectAccessible, test, untilInstalled } from './fixtures';

const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const smallJpeg = () => plain(800, 600).jpeg().toBuffer();
const file = async (type: string, bytes: Buffer | Promise<Buffer>) => ({
  name: type.replace('/', '.'),
  mimeType: type,
  buffer: await bytes,
});

async function pick(page: Page, button: string, files: ReturnType<typeof file>[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    byId(page, button).click(),
  ]);
  await chooser.setFiles(await Promise.all(files));
}

/** The JPEGs that this browser holds. */
async function onDevice(page: Page) {
  const encoded = await page.evaluate(async () => {
    const done = (request) =>
      new Promise<any>((give) => (request.onsuccess = () => give(request.result)));
    const database = await done(indexedDB.open('porchnote-photos'));
    const all = await done(database.transaction('entries').objectStore('entries').getAll());
    return all.map((jpeg) => new Uint8Array(jpeg).join());
  });
  return encoded.map((bytes) => Buffer.from(bytes.split(',').map(Number)));
}

/** Which of red, green and blue are lit at a point. */
async function colourAt(jpeg: Buffer, left: number, top: number) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...'rgb'].filter((_, channel) => pixel[channel] > 127).join('');
}

test('N7: a sideways photo with a location leaves the device upright, resized and bare', async ({
  family,
  open,
}) => {
  const itemId = await family.owner.insert('items', { title: 'Gate' });
  const page = await open(family.owner, `/edit/${itemId}`);
  const sideways = plain(2000, 3000)
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  await pick(page, 'item-add-photos', [file('image/jpeg', sideways.jpeg().toBuffer())]);
  await expect(byId(page, 'picked-photo')).toBeVisible();
  const [picked] = await onDevice(page);
  const upload = page.waitForResponse(/\/attachments\?/);
  await byId(page, 'item-editor-save').click();
  const served = await family.copilot.ok('GET', `/attachments/${(await (await upload).json()).id}`);

  for (const jpeg of [picked, served]) {
    const { format, width, height, exif } = await sharp(jpeg).metadata();
    expect([format, width, height, exif]).toEqual(['jpeg', 1200, 1600, undefined]);
    expect([await colourAt(jpeg, 600, 100), await colourAt(jpeg, 600, 1500)]).toEqual(['r', 'b']);
  }
});

test('any common picture becomes a JPEG, and other files are explained', async ({
  family,
  open,
}) => {
  const itemId = await family.owner.insert('items', { title: 'Gate' });
  const page = await open(family.owner, `/edit/${itemId}`);
  const notAPicture = Buffer.from('Dear parents');
  await pick(page, 'item-add-photos', [file('application/pdf', notAPicture)]);
  await expect(byId(page, 'toast')).toContainText('That file isn’t a picture');

  await pick(page, 'item-add-photos', [
    file('image/png', plain(101, 80, 'transparent').png().toBuffer()),
    file('image/webp', plain(102, 80).webp().toBuffer()),
    file('image/jpeg', plain(103, 80).toColourspace('cmyk').jpeg().toBuffer()),
    file('image/jpeg', notAPicture),
  ]);
  await expect(byId(page, 'picked-photo')).toHaveCount(3);
  await pick(page, 'item-add-photos', [
    file('image/jpeg', plain(104, 80).jpeg({ progressive: true }).toBuffer()),
    file('image/gif', plain(3200, 100).gif().toBuffer()),
    file('image/jpeg', smallJpeg()),
  ]);
  await expect(byId(page, 'toast')).toContainText('There was room for 2 photos');
  await byId(page, 'item-editor-save').click();
  const stored = async () => (await family.owner.sync()).changes.attachments ?? [];
  await expect.poll(stored).toHaveLength(5);
  const seen = (await stored()).map(async ({ id, width, height }) => {
    const jpeg = await family.owner.ok('GET', `/attachments/${id}`);
    return `${width}×${height} ${await colourAt(jpeg, 9, 9)}`;
  });
  expect((await Promise.all(seen)).sort()).toEqual([
    '101×80 rgb',
    '102×80 r',
    '103×80 r',
    '104×80 r',
    '1600×50 r',
  ]);
});

test('a helper’s photo note waits offline through reloads, and leaves every device when deleted', async ({
  family: { owner, helper },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Pharmacy', assigneeIds: [helper.id] });
  const maya = await open(owner, `/item/${itemId}`);
  const rosa = await open(helper, `/item/${itemId}`, { hasTouch: true });
  await expect(byId(rosa, 'note-input')).toBeVisible();
  await untilInstalled(rosa);
  await rosa.context().setOffline(true);

  await byId(rosa, 'note-input').fill('The receipt');
  await byId(rosa, 'note-photos').click();
  await pick(rosa, 'choice-camera', [file('image/jpeg', smallJpeg())]);
  await expect(byId(rosa, 'picked-photo').locator('img')).toBeAttached();
  await rosa.reload();
  await expect(byId(rosa, 'picked-photo').locator('img')).toBeAttached();
  await byId(rosa, 'note-send').click();
  await expect(byId(rosa, 'photo-waiting')).toBeVisible();
  await expect(byId(rosa, 'picked-photo')).toHaveCount(0);
  await rosa.reload();
  await expect(byId(rosa, 'photo')).toHaveAccessibleName('Photo. Waiting to send');
  await expectAccessible(rosa);

  await rosa.context().setOffline(false);
  await expect(byId(maya, 'photo').locator('img')).toBeAttached();
  await expect(byId(rosa, 'photo')).toHaveAccessibleName('Photo');
  expect(await onDevice(maya)).toHaveLength(1);

  const [{ id }] = (await helper.sync()).changes.notes;
  await helper.write('notes', 'delete', { id });
  for (const page of [maya, rosa]) {
    await expect(byId(page, 'photo')).toHaveCount(0);
    await expect.poll(() => onDevice(page)).toHaveLength(0);
  }
});

test('the viewer turns pages, and shows offline what was seen', async ({
  family: { owner },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Boiler' });
  const jpeg = await smallJpeg();
  for (let n = 0; n < 3; n++) await owner.ok('POST', `/items/${itemId}/attachments`, jpeg);
  const page = await open(owner, `/item/${itemId}`);
  await expect(byId(page, 'photo').locator('img')).toHaveCount(3);
  await untilInstalled(page);
  await page.context().setOffline(true);
  await page.reload();

  async function expectPage(position: number) {
    const name = `Photo ${position} of 3`;
    await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.99 });
    await expect(byId(page, 'viewer-position')).toHaveText(name);
  }
  await byId(page, 'photo').nth(1).click();
  await expectPage(2);
  await expect(byId(page, 'viewer-thumb').locator('img')).toHaveCount(3);
  await expect(byText(page, 'This is a small copy').nth(1)).toBeInViewport();
  await expectAccessible(page);
  await byId(page, 'viewer-previous').click();
  await expectPage(1);
  await page.keyboard.press('ArrowRight');
  await expectPage(2);
  await byId(page, 'viewer-pages').hover();
  await page.mouse.wheel(300, 0);
  await expectPage(3);
  for (const size of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await expectPage(3);
  }

  await page.context().setOffline(false);
  await expect(byId(page, 'viewer-full').locator('img')).toHaveCount(3);
  await page.keyboard.press('Escape');
  await expect(byId(page, 'viewer')).toHaveCount(0);
});

test('a photo whose item was removed meanwhile can still be saved', async ({
  family: { owner, copilot },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Boiler' });
  const page = await open(copilot, `/edit/${itemId}`);
  await pick(page, 'item-add-photos', [file('image/jpeg', smallJpeg())]);
  await untilInstalled(page);
  await page.context().setOffline(true);
  await byId(page, 'item-editor-save').click();
  await expect(byId(page, 'photo-waiting')).toBeVisible();
  await owner.write('items', 'delete', { id: itemId });
  await page.context().setOffline(false);

  await byId(page, 'refused-photos-open').click();
  await expect(byId(page, 'viewer-status')).toContainText('This item was removed');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    byId(page, 'viewer-save').click(),
  ]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 800 });
  await byId(page, 'viewer-remove').click();
  await byId(page, 'confirm-yes').click();
  await expect(byId(page, 'refused-photos')).toHaveCount(0);
  await expect.poll(() => onDevice(page)).toHaveLength(0);
});
