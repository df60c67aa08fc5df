import { ApiError, errors } from '@rare/core/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { outageOf } from '../config/outage';
import { raceLost } from '../db/results';
import { RateLimited } from '../services/rate-limit';

function refusalOf(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return errors.invalid_input({ path: 'invalid' });
  // Such as a write that arrives while its account is being deleted.
  if (raceLost(error) === 'row_gone') return errors.not_found();
  if (raceLost(error) === 'deadlock') return errors.unavailable();
  return undefined;
}

export function errorReply(log: Logger): ErrorRequestHandler {
  return (err: unknown, req, res, _next) => {
    const refusal = refusalOf(err);
    const outage = refusal ? undefined : outageOf(err);
    if (!refusal) log.error({ err, route: req.route?.path }, outage ?? 'request failed');
    if (res.headersSent || res.destroyed) return void res.destroy();
    if (err instanceof RateLimited) res.setHeader('Retry-After', err.retryAfterSeconds);
    const { status, code, message, fields } =
      refusal ?? errors[outage ? 'unavailable' : 'internal']();
    res.status(status).json({ error: { code, message, fields } });
  };
}
