// Bundles src/map/page and its libraries into one HTML string, so the WebView loads no file.
import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MAP_DIRECTORY = path.join(__dirname, '../src/map');
const OUTPUT_DIRECTORY = path.join(MAP_DIRECTORY, 'generated');
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; connect-src http: https:";

function bundleEntryPoint(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(MAP_DIRECTORY, 'page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    // Leaflet's stylesheet names images of controls that the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

const html = `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>Haulbook</title>
    <style>${bundleEntryPoint('main.css')}</style>
  </head>
  <body>
    <div id="map"></div>
    <script>${bundleEntryPoint('main.ts')}</script>
  </body>
</html>`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'map-page.ts'),
  `export const MAP_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
