// Each step drives the app and updates the model. `app` is `{ services, failedWriteCount }`.

import { pressTestId, restartApp } from '../support/renderApp';

async function pressInSettings(testIds) {
  for (const testId of ['tab-settings', ...testIds, 'tab-home']) await pressTestId(testId);
}

export async function toggleLevel(model) {
  model.level = model.level === 'G' ? 'G2' : 'G';
  await pressInSettings(['setting-level', `level-${model.level}`]);
}

export async function toggleTestLanguage(model) {
  model.testLanguage = model.testLanguage === 'en' ? 'fr' : 'en';
  await pressInSettings(['setting-test-language', `test-language-${model.testLanguage}`]);
}

/** Downloads an absent pack, or deletes an installed one. */
export async function togglePack(model) {
  const testIds = model.hasPack ? ['pack-delete', 'confirm'] : ['pack-download'];
  const isInSettings = model.testLanguage === 'fr';
  await pressInSettings(isInSettings ? testIds : ['setting-pack', ...testIds, 'exit']);
  model.hasPack = !model.hasPack;
}

/** A `failingTable` other than null aborts the reset when it reaches that table. */
export async function resetProgress(model, { services }, failingTable) {
  const database = services.databaseFile.open();
  if (failingTable) {
    database.execute(
      `CREATE TRIGGER fail_reset BEFORE DELETE ON ${failingTable}
       BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
    );
  }
  await pressInSettings(['setting-reset', 'confirm']);
  database.execute('DROP TRIGGER IF EXISTS fail_reset');
  // A DELETE trigger fires for each row, so an empty table cannot fail the reset.
  const hasRows =
    model.attempts.length > 0 ||
    (failingTable === 'phrase_progress' && model.priorPhraseIds.length > 0);
  if (failingTable && hasRows) return;
  model.attempts = [];
  model.priorPhraseIds = [];
}

export async function relaunchApp(model, { services }) {
  await restartApp(services);
  model.session = null;
}

/** Lets `writeCount` database writes succeed, and fails the one after them. */
export function scheduleWriteFailure(_model, app, writeCount) {
  let remainingCount = writeCount;
  app.services.onDatabaseWrite.mockImplementation(() => {
    remainingCount -= 1;
    if (remainingCount !== -1) return;
    app.failedWriteCount += 1;
    throw new Error('database or disk is full');
  });
}
