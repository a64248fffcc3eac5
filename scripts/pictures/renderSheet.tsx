// Renders every action picture at card size: one PNG per section, one row per choice group.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { darkTheme } from '../../src/theme/tokens';
import { getLaunchOptions } from '../automation/chromium';
import { readMeanings } from '../content/readMeanings';
import { runScript } from '../runScript';
import { buildPictureGroups } from './pictureGroups';

const OUTPUT_DIRECTORY = 'dist/pictures';
const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const STYLESHEET = `
  @font-face {
    font-family: Inter_700Bold;
    src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
  }
  section { width: max-content; padding: 6px; background: ${darkTheme.background} }
  article { display: flex }
  figure { width: 140px; margin: 6px }
  figcaption { margin-top: 3px; font: 10px sans-serif; color: ${darkTheme.secondaryText} }
`;

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'sheetPage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
    define: { PICTURE_GROUPS: JSON.stringify(buildPictureGroups(readMeanings())) },
  });
  return outputFiles.map((file) => file.text).join('\n');
}

async function renderSheets(): Promise<void> {
  const script = await bundlePage();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: 1.5 });
    page.on('pageerror', (error) => console.error(error));
    await page.addStyleTag({ content: STYLESHEET });
    await page.addScriptTag({ content: script });
    await page.waitForSelector('section');
    for (const section of await page.locator('section').all()) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${await section.getAttribute('id')}.png`);
      await section.screenshot({ path: outputPath });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void runScript(renderSheets);
