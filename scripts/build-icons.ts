// Renders every PNG in assets/ from assets/logo-glyph.svg.
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

interface Icon {
  fileName: string;
  sizePx: number;
  /** SVG elements in a 100 x 100 view box, from back to front. */
  layers: string[];
}

const GLYPH_SVG = readFileSync('assets/logo-glyph.svg', 'utf8');

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="#535AFF" /><stop offset="0.5" stop-color="#397AFF" /><stop offset="1" stop-color="#10ACFF" />
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
}

function drawGlyph(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${GLYPH_SVG}</g>`;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, layers: [drawBackground(0), drawGlyph(1)] },
  { fileName: 'logo.png', sizePx: 384, layers: [drawBackground(26), drawGlyph(1)] },
  { fileName: 'adaptive-icon-background.png', sizePx: 432, layers: [drawBackground(0)] },
  // An Android launcher can mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon-foreground.png', sizePx: 432, layers: [drawGlyph(0.66)] },
  { fileName: 'notification-icon.png', sizePx: 96, layers: [drawGlyph(1.4)] },
];

for (const { fileName, sizePx, layers } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${layers.join('')}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}
