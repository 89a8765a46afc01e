import {limitAsync} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import sharp from 'sharp';

const CACHE_ENTRY_COUNT = 200;

const renderJpeg = limitAsync(
  (svg: string) => sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer(),
  1,
);

const jpegsBySvg = new LRUCache<string, Buffer>({
  max: CACHE_ENTRY_COUNT,
  // An eviction must not fail the requests that wait for the entry.
  ignoreFetchAbort: true,
  fetchMethod: svg => renderJpeg(svg),
});

/** Anyone with a link can cause this work, so images render one at a time and are cached. */
export function convertSvgToJpeg(svg: string): Promise<Buffer> {
  return jpegsBySvg.forceFetch(svg);
}
