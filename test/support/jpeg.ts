import sharp from 'sharp';

export const smallJpeg = () =>
  sharp({ create: { width: 16, height: 12, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
