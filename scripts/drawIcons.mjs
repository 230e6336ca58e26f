// Redraws the pictures in app/assets: node scripts/drawIcons.mjs
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { APP_DIR } from './expo.mjs';

const [BLUE, GREEN, WHITE, LAND] = ['#007AFF', '#34C759', '#FFFFFF', '#F8F4F0'];
const STOPS = [
  [27, 73],
  [36, 40],
  [64, 60],
  [73, 27],
];
const LINE = `points="${STOPS.join(' ')}" fill="none" stroke-linejoin="round"`;

const ground = `<rect width="100" height="100" fill="${LAND}"/>
  <path d="M-5 -5H40L33 18L-5 12Z" fill="#D8E8C8"/>
  <path d="M105 66Q80 72 70 105H105Z" fill="#9EBDFF"/>
  <path d="M-5 17L105 34M47 -5L10 105M-5 72L105 89M83 -5L50 105" stroke="#CFCDCA" stroke-width="5.5" opacity=".6"/>
  <path d="M-5 17L105 34M47 -5L10 105M-5 72L105 89M83 -5L50 105" stroke="${WHITE}" stroke-width="4.5"/>`;

const route = `<polyline ${LINE} stroke="${WHITE}" stroke-width="11"/>
  <polyline ${LINE} stroke="${BLUE}" stroke-width="7"/>
  ${STOPS.map(
    ([x, y], index) =>
      `<circle cx="${x}" cy="${y}" r="${index % 3 ? 8 : 10.5}" fill="${index === 3 ? GREEN : BLUE}" stroke="${WHITE}" stroke-width="2.5"/>`,
  ).join('')}`;

/** Android uses only the outline of themed and notification icons. */
const silhouette = `<polyline ${LINE} stroke="${WHITE}" stroke-width="7"/>
  ${STOPS.map(([x, y], index) => `<circle cx="${x}" cy="${y}" r="${index % 3 ? 7 : 10}" fill="${WHITE}"/>`).join('')}`;

// `view` is the width that shows, around the middle. A launcher may crop an adaptive icon to a circle of 61 %.
const PICTURES = {
  icon: { pixels: 1024, view: 100, drawing: ground + route },
  'adaptive-icon': { pixels: 1024, view: 150, drawing: route },
  'monochrome-icon': { pixels: 1024, view: 150, drawing: silhouette },
  'notification-icon': { pixels: 96, view: 76, drawing: silhouette },
  splash: { pixels: 512, view: 100, drawing: route },
  favicon: { pixels: 48, view: 72, drawing: route },
};

for (const [name, { pixels, view, drawing }] of Object.entries(PICTURES)) {
  const corner = 50 - view / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${corner} ${corner} ${view} ${view}">${drawing}</svg>`;
  await writeFile(path.join(APP_DIR, 'assets', `${name}.png`), new Resvg(svg).render().asPng());
}
