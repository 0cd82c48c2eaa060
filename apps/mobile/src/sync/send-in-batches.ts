const MAX_CONCURRENT_REQUESTS = 5;
const RESULTS_PER_COMMIT = 100;

/**
 * Calls `sendItem` for each of `items`, a few at a time, and commits the results in batches. After
 * a failure it starts no further request, commits the results that it has, and throws that failure.
 */
export async function sendInBatches<Item, Result>(
  items: readonly Item[],
  sendItem: (item: Item) => Promise<Result>,
  commitResults: (results: [Item, Result][]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += RESULTS_PER_COMMIT) {
    const unsentItems = items.slice(startIndex, startIndex + RESULTS_PER_COMMIT);
    const results: [Item, Result][] = [];
    const errors: unknown[] = [];

    const runWorker = async (): Promise<void> => {
      while (errors.length === 0) {
        const item = unsentItems.shift();
        if (item === undefined) return;
        try {
          results.push([item, await sendItem(item)]);
        } catch (error) {
          errors.push(error);
        }
      }
    };

    await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
    await commitResults(results);
    if (errors.length > 0) throw errors[0];
  }
}
