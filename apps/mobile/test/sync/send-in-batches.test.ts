import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { sendInBatches } from '../../src/sync/send-in-batches';

const ITEMS = Array.from({ length: 250 }, (_, index) => index);

test('at most five requests are in flight', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  async function sendItem() {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
  }

  await sendInBatches(ITEMS, sendItem, async () => {});

  expect(maxActiveCount).toBe(5);
});

test('results are committed 100 at a time', async () => {
  const commitResults = vi.fn();

  await sendInBatches(ITEMS, async (item) => item, commitResults);

  expect(commitResults.mock.calls.map(([results]) => results.length)).toEqual([100, 100, 50]);
});

test('after a failure only the requests in flight are committed', async () => {
  const commitResults = vi.fn();
  const sendItem = (item) => (item === 2 ? Promise.reject(new Error('offline')) : setImmediate());

  await expect(sendInBatches(ITEMS, sendItem, commitResults)).rejects.toThrow('offline');

  const committedItems = commitResults.mock.calls.flat(2).map(([item]) => item);
  expect(committedItems).toEqual([0, 1, 3, 4]);
});
