import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Server } from './server';

const SCRIPTS = '/_expo/static/js/web/';

/**
 * Stands in front of a server and plays a series of releases of its web app. Each has scripts under
 * names of its own, and the earlier releases' scripts are gone, as after a real deployment.
 */
export async function serveReleases(server: Server) {
  let release = 1;
  const front = createServer(async (req, res) => {
    if (req.url.startsWith('/api/')) {
      const { method, headers } = req;
      const relayed = request(server.url + req.url, { method, headers }, (reply) =>
        reply.pipe(res.writeHead(reply.statusCode, reply.headers)),
      );
      return void req.pipe(relayed).on('error', () => res.destroy());
    }
    const folder = `/_expo/${release}/`;
    if (req.url.startsWith('/_expo/') && !req.url.startsWith(folder))
      return void res.writeHead(404).end();
    const reply = await fetch(server.url + req.url.replace(folder, SCRIPTS));
    const type = reply.headers.get('content-type') ?? '';
    res.writeHead(reply.status, { 'content-type': type, 'cache-control': 'no-cache' });
    if (!/html|javascript/.test(type)) return void res.end(Buffer.from(await reply.arrayBuffer()));
    const text = (await reply.text()).replaceAll(SCRIPTS.slice(1), folder.slice(1));
    res.end(text.replace(/("release":|revision:)"/g, `$1"${release}-`));
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(front.address() as AddressInfo).port}`,
    deploy: () => void release++,
    stop: () => void front.close().closeAllConnections(),
  };
}
