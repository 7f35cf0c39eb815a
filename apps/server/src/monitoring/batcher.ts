import { isUnavailable } from "../db/errors.ts";

const MAX_BATCH = 1000;

interface Waiting<Item> extends PromiseWithResolvers<void> {
  item: Item;
}

/**
 * Gathers items and saves them together, one batch at a time. The promise of each item settles
 * when it has been saved.
 */
export function createBatcher<Item>(gatherMs: number, save: (items: Item[]) => Promise<void>) {
  const waiting: Waiting<Item>[] = [];
  let busy = false;

  async function saveBatch(batch: Waiting<Item>[]): Promise<void> {
    try {
      await save(batch.map(({ item }) => item));
      for (const { resolve } of batch) resolve();
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) {
        for (const { reject } of batch) reject(error);
      } else {
        // An item that cannot be saved must not take the others with it.
        await saveBatch(batch.splice(0, batch.length / 2));
        await saveBatch(batch);
      }
    }
  }

  async function flush() {
    do await saveBatch(waiting.splice(0, MAX_BATCH));
    while (waiting.length >= MAX_BATCH);
    busy = waiting.length > 0;
    if (busy) setTimeout(flush, gatherMs);
  }

  return (item: Item): Promise<void> => {
    const entry = { item, ...Promise.withResolvers<void>() };
    waiting.push(entry);
    if (!busy) setTimeout(flush, gatherMs);
    busy = true;
    return entry.promise;
  };
}
