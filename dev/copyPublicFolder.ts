// Gives the dev entry the app's own page. Expo reads a public folder only inside its project.
import { cpSync } from 'node:fs';
import path from 'node:path';

cpSync(path.join(__dirname, '../apps/mobile/public'), path.join(__dirname, 'public'), {
  recursive: true,
});
