import { readSettings } from '../src/config/settings';

const VALID = {
  DATABASE_URL: 'postgresql://fourmost:secret@db.example/fourmost',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Fourmost <hello@fourmost.example>',
  PUBLIC_URL: 'https://fourmost.example/',
};

test('four settings are enough, spaces do not count, and a blank one is unset', () => {
  expect(readSettings({ ...VALID, PORT: '', LOG_LEVEL: 'info ' })).toMatchObject({
    PUBLIC_URL: 'https://fourmost.example',
    PORT: 3001,
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: 0,
  });
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(
    'DATABASE_URL is missing; SMTP_URL is missing; MAIL_FROM is missing; PUBLIC_URL is missing',
  );
});

test.each([
  ['PUBLIC_URL', 'http://fourmost.example', 'must be HTTPS'],
  ['PUBLIC_URL', 'fourmost.example', 'must be like https://fourmost.example'],
  ['PUBLIC_URL', 'https://fourmost.example/app', 'must have no path'],
  ['DATABASE_URL', 'mysql://root:secret@db', 'must start with postgresql://'],
  [
    'SMTP_URL',
    'smtps://me:se/cret@mail.example',
    'must be a URL, with its user and password percent-encoded',
  ],
  ['LOG_LEVEL', 'debug', 'must be error, warn, info or http'],
  ['PORT', 'eighty', 'must be a whole number from 1 to 65535'],
])('%s=%s is refused without being repeated', (name, value, problem) => {
  expect(() => readSettings({ ...VALID, [name]: value })).toThrow(
    new Error(`Wrong settings: ${name} ${problem}.`),
  );
});

test('a provider that is half set up stops the start', () => {
  expect(() => readSettings({ ...VALID, GOOGLE_CLIENT_ID: 'id' })).toThrow(
    'GOOGLE_CLIENT_SECRET is missing',
  );
});
