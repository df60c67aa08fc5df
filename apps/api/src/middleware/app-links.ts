import LINKED_PATHS from '@rare/core/contract/app-link-paths.json';
import { errors } from '@rare/core/contract/errors';
import { Router } from 'express';
import type { Config } from '../config/env';

type Settings = Pick<Config, 'APP_ID' | 'APPLE_TEAM_ID' | 'ANDROID_CERT_SHA256'>;

/** The two files by which phones check that this site's links may open the operator's app. */
export function appLinks({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings): Router {
  const components = LINKED_PATHS.map((prefix) => ({ '/': `${prefix}*` }));
  const apple = APPLE_TEAM_ID && {
    applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
  };
  const android = ANDROID_CERT_SHA256 && [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ];
  const router = Router();
  const files = { 'apple-app-site-association': apple, 'assetlinks.json': android };
  for (const [name, content] of Object.entries(files)) {
    router.get(`/.well-known/${name}`, (_req, res) => {
      // Left to the web app, a name with no extension would get its page.
      if (!content) throw errors.not_found();
      res.json(content);
    });
  }
  return router;
}
