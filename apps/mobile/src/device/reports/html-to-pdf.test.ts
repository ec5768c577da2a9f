import { expect, it, vi } from 'vitest';
import { htmlToPdf } from './html-to-pdf';

const { cache, printToFileAsync } = vi.hoisted(() => {
  const cache = new Map<string, Uint8Array>();
  const printToFileAsync = vi.fn(async () => {
    cache.set('file:///printed.pdf', Uint8Array.of(37, 80));
    return { uri: 'file:///printed.pdf' };
  });
  return { cache, printToFileAsync };
});
vi.mock('expo-print', () => ({ printToFileAsync }));
vi.mock('../../storage/cache', () => ({
  readCached: async (uri: string) => cache.get(uri),
  dropCached: (uri: string) => cache.delete(uri),
}));

it('prints on the given paper, and leaves no copy in the cache', async () => {
  expect(await htmlToPdf('<p>', { width: 595, height: 842, margin: 48 })).toEqual(Uint8Array.of(37, 80));
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>', width: 595, height: 842 }));
  expect(cache.size).toBe(0);
});
