import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never its address, which holds ids and search terms. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const started = performance.now();
    res.once('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info(
        { method: req.method, route: req.route?.path, status: res.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
