import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../config/settings';

const SELF = "'self'";
const NONE = "'none'";

const AI_PROVIDERS = [
  'https://api.openai.com',
  'https://api.anthropic.com',
  'https://generativelanguage.googleapis.com',
];

/** The browser holds the user's keys, so no foreign script runs and nothing leaves for elsewhere. */
export const securityHeaders = ({ PUBLIC_URL }: Settings) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        // A voice recording is read from a blob: address.
        connectSrc: [SELF, PUBLIC_URL.replace(/^http/, 'ws'), ...AI_PROVIDERS, 'blob:'],
        mediaSrc: [SELF, 'blob:'],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        frameSrc: [NONE],
        objectSrc: [NONE],
      },
    },
    // Any opener policy cuts `window.opener` when the OAuth window returns from the provider.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });

export const neverCache: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
