import pLimit from 'p-limit';

type Options = { label: string; batchSize: number; jobCount: number };

/** Runs `task` on consecutive batches of `items`, `jobCount` at a time, and logs progress. */
export async function runBatches<Item>(
  items: Item[],
  { label, batchSize, jobCount }: Options,
  task: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
  const limit = pLimit(jobCount);
  let completedCount = 0;

  async function runBatch(batch: Item[]) {
    await task(batch);
    completedCount += batch.length;
    console.log(`${label}: ${completedCount}/${items.length}`);
  }

  try {
    await Promise.all(batches.map((batch) => limit(runBatch, batch)));
  } finally {
    limit.clearQueue();
  }
}
