// Draws the app's icons into src/assets. Run it with `node dev/drawIcons.mjs`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND_COLOR = '#4653D6';
const LIVE_COLOR = '#3DDC97';

/** A shop front with a scalloped awning, in a 100 × 100 box. */
const drawShop = (color) => `
  <g fill="${color}">
    <path d="M20 8h60a7 7 0 0 1 6.3 3.9L98 35v3a12 12 0 0 1-24 0a12 12 0 0 1-24 0a12 12 0 0 1-24 0a12 12 0 0 1-24 0v-3l11.7-23.1A7 7 0 0 1 20 8z"/>
    <path fill-rule="evenodd" d="M11 55.7a18 18 0 0 0 15-4.3a18 18 0 0 0 24 0a18 18 0 0 0 24 0a18 18 0 0 0 15 4.3V86a6 6 0 0 1-6 6h-7V68a4 4 0 0 0-4-4H60a4 4 0 0 0-4 4v24H17a6 6 0 0 1-6-6zM27 64a4 4 0 0 0-4 4v9a4 4 0 0 0 4 4h14a4 4 0 0 0 4-4v-9a4 4 0 0 0-4-4z"/>
  </g>`;

/** Centres the shop at `size` in the 100 × 100 canvas. */
const drawCenteredShop = (color, size) =>
  `<g transform="translate(${(100 - size) / 2} ${(100 - size) / 2}) scale(${size / 100})">${drawShop(color)}</g>`;

const ICONS = {
  icon: {
    width: 1024,
    content: `
      <linearGradient id="brand" gradientUnits="userSpaceOnUse" x2="100" y2="100">
        <stop stop-color="#343FA6"/><stop offset="0.55" stop-color="#4A58DD"/><stop offset="1" stop-color="#2A6FC2"/>
      </linearGradient>
      <rect width="100" height="100" fill="url(#brand)"/>
      ${drawCenteredShop('#fff', 58)}
      <circle cx="73" cy="27" r="8.5" fill="${LIVE_COLOR}" stroke="url(#brand)" stroke-width="3"/>`,
  },
  // Android masks an adaptive icon to its central 61%, and a splash icon to a circle.
  'adaptive-icon': { width: 1024, content: drawCenteredShop('#fff', 42) },
  'splash-icon': {
    width: 512,
    content: `
      <rect x="18" y="18" width="64" height="64" rx="19" fill="#fff"/>
      ${drawCenteredShop(BRAND_COLOR, 35)}
      <circle cx="77.5" cy="22.5" r="7" fill="${LIVE_COLOR}" stroke="#fff" stroke-width="2.5"/>`,
  },
  'notification-icon': { width: 96, content: drawCenteredShop('#fff', 88) },
};

for (const [name, { width, content }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="0 0 100 100">${content}</svg>`;
  const outputPath = fileURLToPath(new URL(`../src/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).toFile(outputPath);
}
