// Draws every PNG in this folder and in public/icons from lamp.svg: node assets/render.mjs
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const path = (name) => fileURLToPath(new URL(name, import.meta.url));
const glowing = await readFile(path('lamp.svg'), 'utf8');
const bare = glowing.replace(/<circle id="halo".*\/>/, '');
const white = bare.replace(/#F5A524|#FFD98A/g, '#FFF');

/** `span` is how much of the 1,024-unit drawing the picture shows: more makes the lamp smaller. */
function draw(svg, pixels, span = 1024) {
  const corner = (1024 - span) / 2;
  const framed = svg.replace('0 0 1024 1024', `${corner} ${corner} ${span} ${span}`);
  return sharp(Buffer.from(framed)).resize(pixels);
}

const onGreen = { background: '#003333' };

await draw(glowing, 1024).flatten(onGreen).toFile(path('icon.png'));
await draw(glowing, 264).flatten(onGreen).toFile(path('logo.png'));
await draw(bare, 48, 760).flatten(onGreen).toFile(path('favicon.png'));
await draw(glowing, 1024, 1400).toFile(path('adaptive-icon.png'));
await draw(white, 1024, 1400).toFile(path('monochrome-icon.png'));
await draw(glowing, 1024).toFile(path('splash-icon.png'));
await draw(white, 96, 740).toFile(path('notification-icon.png'));
await draw(glowing, 504).toFile(path('lamp.png'));

const webIcon = (name, pixels, span) =>
  draw(glowing, pixels, span)
    .flatten(onGreen)
    .toFile(path(`../public/icons/${name}.png`));

await webIcon('192', 192);
await webIcon('512', 512);
await webIcon('maskable', 512, 1150);
