import { API_PORT, APP_PORT } from '../ports';

/** Beside the bundler when that serves the page. Tests serve an export from the API itself. */
export const SERVER_URL = window.location.origin.replace(
  new RegExp(`:${APP_PORT}$`),
  `:${API_PORT}`,
);
