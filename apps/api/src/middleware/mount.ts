import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { errors, hasCode } from '@rare/core/contract/errors';
import { syncRoutes } from '@rare/core/contract/records/sync';
import type { Access, Route } from '@rare/core/contract/route';
import { changesOf } from '@rare/core/contract/subjects';
import { validated } from '@rare/core/contract/validate';
import { Router, type Request, type Response } from 'express';
import type { Context, Viewer } from '../context';
import type { Handler } from '../module';
import { viewerOfToken } from '../modules/accounts/sessions.service';
import { outdateAfter } from '../modules/changes/changes.service';
import { requireSpace } from '../modules/system/space.service';
import { journalChanges } from '../services/journal';
import { consume, consumeOverall, networkOf, refund } from '../services/rate-limit';
import { bodyReader } from './read-body';

/** Less than this fits TCP's first flight, so compressing it would save no round trip. */
const COMPRESS_FROM_BYTES = 14_000;

const compress = promisify(gzip);

/** Ends a reply with JSON, compressed off the main thread if it is large. */
async function sendJson(req: Request, res: Response, value: unknown): Promise<void> {
  let body: Buffer = Buffer.from(JSON.stringify(value));
  if (body.length >= COMPRESS_FROM_BYTES && req.acceptsEncodings('gzip')) {
    body = await compress(body, { level: constants.Z_BEST_SPEED });
    res.vary('Accept-Encoding').setHeader('Content-Encoding', 'gzip');
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.end(body);
}

/** `?status=&q=` is how a form sends filters that were left empty. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function requireAccess(access: Access, viewer: Viewer | null): void {
  if (access === 'public') return;
  if (!viewer) throw errors.sign_in_required();
  if (access !== 'account' && !viewer.onboarded) throw errors.onboarding_required();
  if (access === 'editor' && viewer.role !== 'editor') throw errors.forbidden();
}

async function admit(ctx: Context, route: Route, req: Request): Promise<Viewer | null> {
  const token = req.headers.authorization?.replace(/^Bearer /i, '');
  const viewer = token ? await viewerOfToken(ctx, token) : null;
  requireAccess(route.access, viewer);
  await consumeOverall(ctx, viewer?.id ?? networkOf(req.ip));
  return viewer;
}

/** Runs a request within its route's own rate. A form that comes back to be corrected is free. */
async function withinRate(
  ctx: Context,
  route: Route,
  who: string,
  work: () => Promise<unknown>,
): Promise<unknown> {
  if (!route.rateLimit) return work();
  const counter = [ctx, `${route.method} ${route.path}`, route.rateLimit, who] as const;
  await consume(...counter);
  try {
    return await work();
  } catch (error) {
    if (!route.upload && hasCode(error, 'invalid_input')) await refund(...counter);
    throw error;
  }
}

const parameterCount = ({ route }: Handler): number => route.path.split(':').length;

/** Serves each handler behind its route's declared access rule, limits and schemas. */
export function mountRoutes(ctx: Context): Router {
  const router = Router();
  const handlers = ctx.modules.flatMap((module) => module.handlers);
  // `/posts/mine` is tried before `/posts/:id`.
  for (const { route, run } of handlers.sort((a, b) => parameterCount(a) - parameterCount(b))) {
    const readBody = bodyReader(route);
    router[route.method.toLowerCase() as Lowercase<Route['method']>](
      route.path,
      async (req, res) => {
        res.setHeader('Cache-Control', 'no-store');
        const viewer = await admit(ctx, route, req);
        const who = viewer && route.access !== 'public' ? viewer.id : networkOf(req.ip);
        const reply = await withinRate(ctx, route, who, async () => {
          const params = route.params && validated(route.params, req.params);
          const query = route.query && validated(route.query, withoutBlanks(req.query));
          await requireSpace(ctx, route, viewer, params);
          return readBody(req, res, async (received) => {
            const input = { ...received, params, query, viewer, req, res };
            const result = await run(ctx, input as never);
            if (route.method !== 'GET')
              await outdateAfter(ctx, route, changesOf(route, input, viewer?.id), result);
            return result;
          });
        });
        // A push journals its own deletions, so that the busiest route pays nothing for this.
        if (route.method !== 'GET' && route !== syncRoutes.push) await journalChanges(ctx);
        if (route.response === 'file') return;
        // Parsing drops every field that the contract does not name, so none can leak.
        await sendJson(req, res.status(route.status ?? 200), route.response.parse(reply ?? {}));
      },
    );
  }
  return router;
}
