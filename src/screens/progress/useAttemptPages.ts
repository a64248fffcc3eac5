import { useCallback, useState } from 'react';

import { readFinishedAttempts } from '../../db/attempts';
import type { Attempt, SessionMode } from '../../domain/attempt';
import { useHistoryQuery } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';

export const ATTEMPT_PAGE_SIZE = 20;

/** Finished attempts, newest first. A new `mode` or a change of history returns to the first page. */
export function useAttemptPages(mode: SessionMode | undefined) {
  const { database } = useRuntime();
  const firstPage = useHistoryQuery(
    useCallback(
      (database) => readFinishedAttempts(database, { limit: ATTEMPT_PAGE_SIZE, mode }),
      [mode],
    ),
  );
  const [loaded, setLoaded] = useState<{ firstPage: Attempt[]; attempts: Attempt[] } | null>(null);
  const attempts = loaded?.firstPage === firstPage ? loaded.attempts : firstPage;

  function loadNextPage() {
    const after = attempts.at(-1);
    const page = readFinishedAttempts(database, { limit: ATTEMPT_PAGE_SIZE, mode, after });
    if (page.length > 0) setLoaded({ firstPage, attempts: [...attempts, ...page] });
  }

  return { attempts, loadNextPage };
}
