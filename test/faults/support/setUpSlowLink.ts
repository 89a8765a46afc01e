import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {gunzipSync} from 'node:zlib';

/**
 * Makes `fetch` take the time that its bodies need at `kilobitsPerSecond`, on a
 * fake clock, until the test ends.
 */
export function setUpSlowLink(kilobitsPerSecond) {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'Date']});
  const link = {transferredByteCount: 0};

  function transferBytes(bytes, signal) {
    link.transferredByteCount += bytes.length;
    vi.advanceTimersByTime((bytes.length * 8) / kilobitsPerSecond);
    signal.throwIfAborted();
  }

  vi.stubGlobal('fetch', async (url, {method, headers, body = '', signal}) => {
    const requestBytes = Buffer.from(body);
    transferBytes(requestBytes, signal);
    const request = http.request(url, {method, headers}).end(requestBytes);
    const [response] = await once(request, 'response');
    const responseBytes = await buffer(response);
    transferBytes(responseBytes, signal);
    const isCompressed = response.headers['content-encoding'] === 'gzip';
    return new Response(
      isCompressed ? gunzipSync(responseBytes) : responseBytes,
      {
        status: response.statusCode,
        headers: response.headers,
      },
    );
  });
  onTestFinished(() => {
    vi.unstubAllGlobals();
    vi.useRealTimers();
  });
  return link;
}
