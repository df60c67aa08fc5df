import path from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';
import { packageFile } from '../config/paths';

/** Files in these folders have their content's hash in their name. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Serves the web build. Any path that is not a file is a screen of the app. */
export function webApp(root = packageFile('dist/web')): Router {
  const files = staticFiles(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // A package manager's folders may begin with a dot.
      dotfiles: 'allow',
      setHeaders: (res, file) => {
        const lasting = HASHED.test(file.slice(root.length));
        res.setHeader(
          'Cache-Control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return Router().use((req, res, next) => {
    if (path.extname(req.path) === '') req.url = '/index.html';
    files(req, res, (error?: unknown) => {
      // These would be wrong for the reply that follows, which is not the file.
      for (const name of ['Content-Encoding', 'Content-Type', 'Cache-Control'])
        res.removeHeader(name);
      // A range or a precondition that the file does not meet.
      const { status } = (error ?? {}) as { status?: number };
      if (status === 412 || status === 416) res.status(status).end();
      else next(error);
    });
  });
}
