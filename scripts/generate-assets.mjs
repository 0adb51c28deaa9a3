// Renders the PNG files in assets/ from the SVG files in assets/source/.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

const BACKGROUND = '#0B0E1E';
const TRANSPARENT = '#00000000';
const RENDER_DENSITY = 720;

// `scale` is the logo's width as a fraction of the image. Android masks all but the central 61%.
const LOGO_IMAGES = [
  { name: 'icon', size: 1024, scale: 0.74, background: BACKGROUND },
  { name: 'adaptive-icon', size: 1024, scale: 0.54 },
  { name: 'splash-icon', size: 512, scale: 0.64 },
  { name: 'notification-icon', size: 96, scale: 0.96, monochrome: true },
];

async function renderLogoImage(logoSvg, { name, size, scale, background, monochrome }) {
  const svg = monochrome ? logoSvg.replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF') : logoSvg;
  const logo = await sharp(Buffer.from(svg), { density: RENDER_DENSITY })
    .resize(Math.round(size * scale))
    .toBuffer();
  // The App Store rejects an icon that has an alpha channel.
  const canvas = { width: size, height: size, channels: 4, background: background ?? TRANSPARENT };
  const image = sharp({ create: canvas }).composite([{ input: logo }]);
  if (background) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}

const logoSvg = await readFile('assets/source/logo.svg', 'utf8');
for (const logoImage of LOGO_IMAGES) await renderLogoImage(logoSvg, logoImage);

await sharp('assets/source/ball-gloss.svg', { density: RENDER_DENSITY })
  .resize(192)
  .png({ compressionLevel: 9 })
  .toFile('assets/ball-gloss.png');
