import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../app');
const NAVY = '#0E1B33';
const SHIELD_PATH =
  'M0 -50C12 -42 26 -38.5 41 -38V-4C41 22 24 40 0 50C-24 40 -41 22 -41 -4V-38C-26 -38.5 -12 -42 0 -50Z';

// Both emblems are 100 units high and centred on the origin.
const COLOUR_EMBLEM = `
  <clipPath id="shield"><path d="${SHIELD_PATH}"/></clipPath>
  <g clip-path="url(#shield)">
    <rect x="-50" y="-50" width="100" height="100" fill="#FFFFFF"/>
    <rect x="-50" y="-17" width="100" height="22" fill="#B9D3FF"/>
    <rect x="-20.5" y="-17" width="41" height="22" fill="#1553C7" transform="translate(9)"/>
    <path d="M-20.5 9v6M0 9v10M20.5 9v6" stroke="${NAVY}" stroke-width="2.5"/>
  </g>`;

// Android reads only the alpha channel of themed and notification icons, so the strip is cut out.
const MONOCHROME_EMBLEM = `
  <mask id="strip">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <rect x="-50" y="-19" width="100" height="26" fill="black"/>
    <rect x="-11.5" y="-13" width="41" height="14" fill="white"/>
  </mask>
  <path d="${SHIELD_PATH}" fill="#FFFFFF" mask="url(#strip)"/>`;

interface Icon {
  file: string;
  size: number;
  /** The emblem's height as a fraction of `size`. */
  scale: number;
  emblem?: string;
  background?: string;
}

// Launchers crop adaptive icons to a circle of 61% of the side, and maskable icons to one of 80%.
const ICONS: Icon[] = [
  { file: 'assets/icon.png', size: 1024, scale: 0.66, background: NAVY },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.44 },
  { file: 'assets/monochrome-icon.png', size: 1024, scale: 0.44, emblem: MONOCHROME_EMBLEM },
  { file: 'assets/splash.png', size: 1024, scale: 0.56 },
  { file: 'assets/notification-icon.png', size: 96, scale: 0.92, emblem: MONOCHROME_EMBLEM },
  { file: 'public/icons/icon-192.png', size: 192, scale: 0.72, background: NAVY },
  { file: 'public/icons/icon-512.png', size: 512, scale: 0.72, background: NAVY },
  { file: 'public/icons/maskable-512.png', size: 512, scale: 0.58, background: NAVY },
  { file: 'public/icons/apple-touch-icon.png', size: 180, scale: 0.66, background: NAVY },
];

async function writeIcon({ file, size, scale, emblem = COLOUR_EMBLEM, background }: Icon) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <g transform="scale(${scale})">${emblem}</g>
    </svg>`;
  const outputPath = path.join(APP_DIRECTORY, file);
  await mkdir(path.dirname(outputPath), { recursive: true });
  // Flattening also removes the alpha channel, which the App Store refuses in an app icon.
  await sharp(Buffer.from(svg.trim()))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

await Promise.all(ICONS.map(writeIcon));
