// Reads and fills the browser's storage from outside the app, in the format that the app writes.
import type { Page } from '@playwright/test';

export type StoreName = 'records' | 'small';

/** Writes raw keys. The page must be on the app's origin. */
export function writeKeys(page: Page, store: StoreName, entries: [string, string][]) {
  return page.evaluate(
    ([name, pairs]) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          for (const [key, value] of pairs) transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [store, entries] as const,
  );
}

/** The records whose keys start with `prefix`, such as `measurement/`. */
export function storedRecords(page: Page, prefix: string, store: StoreName = 'records') {
  return page.evaluate(
    ([name, start]) =>
      new Promise<any[]>((resolve) => {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onsuccess = () => {
          const entries = request.result.transaction('entries').objectStore('entries');
          const read = entries.getAll(IDBKeyRange.bound(start, `${start}\uffff`));
          read.onsuccess = () => {
            request.result.close();
            resolve(read.result.filter((text) => text.startsWith('{')).map((text) => JSON.parse(text).record));
          };
        };
      }),
    [store, prefix] as const,
  );
}

/** Makes every write fail as on a full disk. The result frees the disk again. */
export async function fillDisk(page: Page) {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    Object.assign(window, { freeDisk: () => (IDBObjectStore.prototype.put = put) });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  return () => page.evaluate(() => void (window as any).freeDisk());
}
