export const API_PORT = 3001;
export const APP_PORT = 8081;
