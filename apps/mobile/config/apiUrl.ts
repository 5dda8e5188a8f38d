const address = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:|\/|$))/.test(address)) {
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s HTTPS address.');
}

export const API_URL = address.replace(/\/+$/, '');
