// Usage: npm run screenshots [-- --scenes home,quiz --languages ta,ur --sizes small --schemes dark]
// Each option takes a list or `all`. `--url` uses a running preview instead of the export.
import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium, type Browser } from '@playwright/test';
import pLimit from 'p-limit';

import { startPackServer } from '../../dev/packServer';
import type { Language } from '../../src/domain/languages';
import { getLaunchOptions } from '../automation/chromium';
import { openApp, PHONE_VIEWPORTS } from '../automation/previewPage';
import { startPreviewServer } from '../automation/previewServer';
import { runScript } from '../runScript';
import { captureState, OUTPUT_DIRECTORY, type Screenshot, type Variants } from './captureState';
import { renderContactSheet } from './contactSheet';
import { parseOptions } from './options';
import { SESSION_SCENES } from './sessionScenes';
import { MAX_PLAYBACK_RATE, type Scene, type StepContext } from './steps';
import { TAB_SCENES } from './tabScenes';

const SCENES = [...TAB_SCENES, ...SESSION_SCENES];
const STEP_TIMEOUT_MS = 120_000;

type Job = Variants & { scene: Scene; language: Language; url: string };

/** A failed step ends its scene and sets the exit code; the screenshots before it are kept. */
async function captureScene(browser: Browser, job: Job): Promise<Screenshot[]> {
  const { scene, language } = job;
  const screenshots: Screenshot[] = [];
  const packServer = await startPackServer({ port: 0 });
  const page = await browser.newPage({ viewport: PHONE_VIEWPORTS[job.sizes[0]!] });
  const context: StepContext = {
    page,
    packServer,
    async captureState(stateName, maxPageCount) {
      const stateId = `${scene.name}.${stateName}`;
      screenshots.push(...(await captureState(page, { ...job, stateId, maxPageCount })));
    },
  };

  try {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    // The hot reload of a running preview would reset the scene.
    await page.routeWebSocket(/.*/, () => {});
    await openApp(page, `${job.url}?manifestUrl=${packServer.manifestUrl}`, {
      ...scene.setup,
      settings: { playbackRate: MAX_PLAYBACK_RATE, ...scene.setup?.settings },
      profile: {
        interfaceLanguage: language,
        meaningLanguage: language === 'en' ? 'pa' : language,
        ...scene.setup?.profile,
      },
    });
    for (const step of scene.steps) await step(context);
  } catch (error) {
    console.error(`Scene "${scene.name}" failed in language "${language}": ${String(error)}`);
    process.exitCode = 1;
  } finally {
    await page.close();
    await packServer.close();
  }
  return screenshots;
}

function printTextFaults(screenshots: Screenshot[]): void {
  const fileNamesByFault = new Map(
    screenshots.flatMap(({ fileName, textFaults }) =>
      textFaults.map((fault) => [fault, fileName] as const),
    ),
  );
  for (const [fault, fileName] of fileNamesByFault) console.warn(`${fileName}: ${fault}`);
}

async function captureScreenshots(): Promise<void> {
  const options = parseOptions(SCENES.map(({ name }) => name));
  const { url, close } = options.url
    ? { url: options.url, close() {} }
    : await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const jobs = SCENES.filter(({ name }) => options.sceneNames.includes(name)).flatMap((scene) =>
    options.languages.map((language) => ({ ...options, url, scene, language })),
  );
  const limit = pLimit(availableParallelism());
  const results = await Promise.all(jobs.map((job) => limit(() => captureScene(browser, job))));
  await browser.close();
  close();

  const screenshots = results.flat();
  const sheetPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  writeFileSync(sheetPath, renderContactSheet(screenshots));
  printTextFaults(screenshots);
  console.log(`${screenshots.length} screenshots: ${sheetPath}`);
}

// After a failure, the open server and browser would keep the process alive.
void runScript(captureScreenshots).then(() => process.exit());
