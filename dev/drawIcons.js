// Draws the app's icons and splash from its logo. Run it after changing app/assets/logo.json.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const { pin, head, shoulders } = JSON.parse(await readFile(asset('logo.json')));

const GROUND = `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#00C2CB"/><stop offset="1" stop-color="#2C7FD6"/></linearGradient>
  <rect width="100" height="100" fill="url(#ground)"/>`;

/** The pin in white with the figure cut out of it, filling `scale` of the picture. */
const drawing = (size, scale, ground = '') => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground}
    <mask id="figure">
      <rect width="100" height="100" fill="white"/>
      <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}"/><path d="${shoulders}"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"><path d="${pin}" fill="white" mask="url(#figure)"/></g>
  </svg>`;

const PICTURES = {
  'icon.png': drawing(1024, 0.68, GROUND),
  'adaptive-icon.png': drawing(1024, 0.48),
  'splash.png': drawing(512, 0.9),
  'notification-icon.png': drawing(96, 0.95),
};

for (const [name, svg] of Object.entries(PICTURES)) await sharp(Buffer.from(svg)).toFile(asset(name));
