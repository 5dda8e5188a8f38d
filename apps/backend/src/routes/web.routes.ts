import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';

/** Expo puts a hash of the content in the name of every script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const cachePolicyOf = (file: string) =>
  HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';

export const holdsWebApp = (root: string) => existsSync(path.join(root, 'index.html'));

export const webRoutes = (root: string) =>
  Router()
    .use(
      express.static(root, {
        // The folder holds only what Expo exported, and some of its paths have dot segments.
        dotfiles: 'allow',
        redirect: false,
        setHeaders: (response, file) => response.setHeader('Cache-Control', cachePolicyOf(file)),
      }),
    )
    .get('/*screen', (request, response, next) => {
      // A missing script must fail as missing, not be cached as a page.
      const wantsPage = request.get('accept')?.includes('text/html');
      if (path.extname(request.path) && !wantsPage) return next();
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
