import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

const HOST = '127.0.0.1';
const ignore = () => undefined;

/** Hands each request, and each WebSocket, to the next of these loopback ports in turn. */
export async function startProxy(ports: number[]) {
  let turn = 0;
  const next = () => ports[turn++ % ports.length];

  const server = createServer({ keepAliveTimeout: 0 }, (req, res) => {
    const headers = { ...req.headers, 'x-forwarded-for': req.socket.remoteAddress };
    const options = { host: HOST, port: next(), method: req.method, path: req.url, headers };
    const sent = request(options, (reply) =>
      pipeline(reply, res.writeHead(reply.statusCode!, reply.headers), ignore),
    );
    req.pipe(sent).on('error', () => (res.headersSent ? res.destroy() : res.writeHead(502).end()));
    res.on('close', () => res.writableFinished || sent.destroy());
  });
  server.on('upgrade', (req, socket, head) => {
    const upstream = connect(next(), HOST);
    const headers = Object.entries(req.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`${req.method} ${req.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    upstream.write(head);
    pipeline(socket, upstream, socket, ignore);
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
