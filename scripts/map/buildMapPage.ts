import { buildSync, transformSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

const ENTRY_PATH = 'src/map/page/main.ts';
const FONT_PATH = require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
const TARGET_BROWSERS = ['safari16', 'chrome90'];

function bundlePageScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    write: false,
    target: TARGET_BROWSERS,
  });
  // Minified names depend on all the text that esbuild reads. In a second pass it reads only the
  // code in use, so an unrelated edit to a shared module leaves the page unchanged.
  return transformSync(outputFiles[0].text, { minify: true, target: TARGET_BROWSERS }).code;
}

/** Returns one self-contained document, whose security policy permits no request. */
export function buildMapPage(): string {
  const script = bundlePageScript();
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>
@font-face { font-family: Barlow; src: url(${fontUrl}); }
html, body { height: 100%; margin: 0; overflow: hidden; background: #000; }
</style>
</head>
<body><script>${script}</script></body>
</html>`;
}
