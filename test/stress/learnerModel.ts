// What the app must have stored, derived from the answers given. It imports no rule from src/.

const DAY_MS = 24 * 60 * 60 * 1000;

const ITEM_COUNTS = {
  quiz: { G2: 10, G: 10 },
  drill: { G2: 20, G: 20 },
  full: { G2: 25, G: 32 },
};
const PASS_COUNTS = { G2: 21, G: 27 };

export const PRIOR_COUNTS = { seenCount: 2, correctCount: 2, wrongCount: 0 };

/** `priorPhraseIds` start with `PRIOR_COUNTS` in both languages. */
export function createModel({ timestamp, testLanguage, priorPhraseIds }) {
  return {
    timestamp,
    level: 'G2',
    testLanguage,
    priorPhraseIds,
    hasPack: false,
    /** The open session; null on Home. */
    session: null,
    /** The stored attempts, oldest first. */
    attempts: [],
  };
}

function getHeardLanguage(model) {
  return model.hasPack ? model.testLanguage : 'en';
}

export function getLocalDate({ timestamp }) {
  const date = new Date(timestamp);
  return toDateText(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

function toDateText(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function shiftDate(date, dayCount) {
  return toDateText(Date.parse(date) + dayCount * DAY_MS);
}

export function openSession(model, mode) {
  model.session = {
    mode,
    level: model.level,
    language: getHeardLanguage(model),
    remainingCount: ITEM_COUNTS[mode][model.level],
    answers: [],
    repeatCount: 0,
    failureCount: 0,
    isFirstPlay: true,
    hasSaveError: false,
    /** Index in `model.attempts`; null until a save succeeds. */
    attemptIndex: null,
  };
}

export function isFinished(session) {
  return session.remainingCount === 0;
}

export function isAborted(session) {
  return session.mode === 'full' && session.failureCount === 3;
}

export function isAsking({ session }) {
  return session !== null && !isFinished(session) && !isAborted(session);
}

/** A save stores all of the session's answers, or changes nothing if `hasWriteFailed`. */
export function recordSave(model, hasWriteFailed) {
  const { session } = model;
  if (session.answers.length === 0 || (session.mode === 'full' && !isFinished(session))) return;
  session.hasSaveError = hasWriteFailed;
  if (hasWriteFailed) return;
  session.attemptIndex ??= model.attempts.length;
  model.attempts[session.attemptIndex] = { ...session, answers: [...session.answers] };
}

export function getExpectedAttempts(model) {
  return model.attempts.map((attempt) => {
    const { mode, level, language, answers } = attempt;
    const correctCount = answers.filter((answer) => answer.isCorrect).length;
    return {
      mode,
      level,
      language,
      isFinished: Number(isFinished(attempt)),
      totalCount: answers.length,
      correctCount,
      repeatCount: attempt.repeatCount,
      isPassed: mode === 'full' ? Number(correctCount >= PASS_COUNTS[level]) : null,
    };
  });
}

export function getExpectedAnswers(model, language) {
  return model.attempts
    .filter((attempt) => !language || attempt.language === language)
    .flatMap((attempt) => attempt.answers);
}

export function getExpectedProgress(model, language) {
  const progressByPhraseId = Object.fromEntries(
    model.priorPhraseIds.map((id) => [id, { ...PRIOR_COUNTS, isMastered: false }]),
  );
  for (const { phraseId, isCorrect } of getExpectedAnswers(model, language)) {
    const progress = (progressByPhraseId[phraseId] ??= {
      seenCount: 0,
      correctCount: 0,
      wrongCount: 0,
    });
    progress.seenCount += 1;
    progress[isCorrect ? 'correctCount' : 'wrongCount'] += 1;
    progress.isMastered = isCorrect && progress.correctCount >= 3;
  }
  return progressByPhraseId;
}

export function getExpectedDayCounts(model) {
  const countsByDate = {};
  for (const { date } of getExpectedAnswers(model)) {
    countsByDate[date] = (countsByDate[date] ?? 0) + 1;
  }
  return countsByDate;
}

/** The longest run of counted days through yesterday, today or, after travel west, tomorrow. */
export function getExpectedStreak(model) {
  const countsByDate = getExpectedDayCounts(model);
  const countDays = (date, step) =>
    countsByDate[date] >= 10 ? 1 + countDays(shiftDate(date, step), step) : 0;
  const runLengths = [-1, 0, 1]
    .map((offset) => shiftDate(getLocalDate(model), offset))
    .map((date) => countDays(date, -1) + countDays(date, 1) - 1);
  return Math.max(0, ...runLengths);
}
