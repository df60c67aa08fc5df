import { errors } from '@rare/core/contract/errors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { errorReply } from './middleware/error-reply';
import { mountRoutes } from './middleware/mount';
import { requestLog } from './middleware/request-log';
import { webApp } from './middleware/web-app';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function notFound(): never {
  throw errors.not_found();
}

export function createApp(ctx: Context): Express {
  return express()
    .set('trust proxy', ctx.config.TRUST_PROXY)
    .set('etag', false)
    .use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } }))
    .use('/api', requestLog(ctx.log), mountRoutes(ctx), notFound)
    .use(webApp(), notFound)
    .use(errorReply(ctx.log));
}
