import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a folder on this computer only. Port 0 takes any free port. */
export function serveFolder(folder, port = 0) {
  const server = createServer(sirv(folder, { dev: true, etag: true }));
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, 'localhost', () =>
      resolve({
        url: `http://localhost:${server.address().port}/`,
        close: () => server.close().closeAllConnections(),
      }),
    );
  });
}
