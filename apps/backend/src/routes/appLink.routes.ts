import { Router } from 'express';
import type { z } from 'zod';
import type { appLinkSettings } from '../config/appLink.settings';

type AppLinkSettings = z.output<typeof appLinkSettings> & { STORE_APP_ID: string };

/** The two files by which iOS and Android learn that the app may open the sign-in mail's link. */
export function appLinkRoutes({
  APPLE_TEAM_ID,
  ANDROID_CERT_SHA256,
  STORE_APP_ID,
}: AppLinkSettings) {
  const apple = APPLE_TEAM_ID && {
    applinks: {
      details: [
        { appIDs: [`${APPLE_TEAM_ID}.${STORE_APP_ID}`], components: [{ '/': '/sign-in' }] },
      ],
    },
  };
  const android = ANDROID_CERT_SHA256 && [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: STORE_APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ];

  const router = Router();
  if (apple)
    router.get('/apple-app-site-association', (_request, response) => response.json(apple));
  if (android) router.get('/assetlinks.json', (_request, response) => response.json(android));
  return router;
}
