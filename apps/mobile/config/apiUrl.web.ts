/** The server that serves the page serves the API. */
export const API_URL = window.location.origin;
