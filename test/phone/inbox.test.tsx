import { addDays, dayOf } from '@fourmost/core';
import { screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { openAuthSessionAsync } from 'expo-web-browser';
import { PermissionsAndroid, Platform } from 'react-native';
import { createInbox } from '../../apps/mobile/services/inbox/inbox';
import { tap } from './gestures';
import { renderApp } from './renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_: string, text: string) => `digest-of-${text}`,
}));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: async () => ({ granted: true }),
  requestCalendarPermissions: async () => ({ granted: true }),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const accountEmail = 'aino@gmail.example';
const today = dayOf(Date.now());

const REPLIES = {
  '/mailbox/authorize': { url: 'https://consent.example/', state: 'app.1' },
  '/mailbox/exchange': {
    provider: 'GOOGLE',
    accountEmail,
    scopes: ['mail', 'calendar'],
    accessToken: 'access',
    refreshToken: 'refresh',
    expiresInSeconds: 3599,
  },
  '/mailbox/mail': [],
};

/** The account's calendar and a one-day event, as each system reports them. */
const SYSTEM = Platform.select({
  android: {
    calendar: { title: 'Events', source: { name: 'Aino@gmail.example' } },
    day: { startDate: `${today}T00:00:00.000Z`, endDate: `${addDays(today, 1)}T00:00:00.000Z` },
  },
  default: {
    calendar: { title: accountEmail, source: { name: 'Gmail' } },
    day: { startDate: `${today}T00:00:00`, endDate: `${today}T23:59:59` },
  },
});

test('connects through the sign-in sheet, and reads the account’s events from the phone', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const unrelated = { title: 'Family', source: { name: 'iCloud' } };
  jest.mocked(Calendar.getCalendars).mockResolvedValue([unrelated, SYSTEM.calendar] as any);
  jest.mocked(Calendar.listEvents).mockResolvedValue([
    { title: 'Trade fair', allDay: true, ...SYSTEM.day },
    { title: 'Called off', allDay: true, ...SYSTEM.day, status: 'canceled' },
  ] as any);
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: 'cancel' } as any)
    .mockResolvedValueOnce({ type: 'success', url: 'fourmost://mailbox/return#state=app.2&code=c' })
    .mockResolvedValueOnce({ type: 'success', url: 'fourmost://mailbox/return#state=app.1&code=c' });
  const sent: Record<string, any> = {};
  const api = { request: async ({ url, data }: any) => ((sent[url] = data), REPLIES[url]) };
  await renderApp({ pro: true, link: 'fourmost://inbox', services: { inbox: createInbox(api as any) } });
  const connect = () => tap('Connect account').then(() => tap(/^Google, /));

  await connect();
  await screen.findByText('Sign-in was cancelled. Nothing was connected.');
  await connect();
  await screen.findByText('The sign-in is no longer valid. Start it again.');
  expect(sent['/mailbox/exchange']).toBeUndefined();
  await tap('Close');
  await connect();

  await screen.findByRole('link', { name: /^Trade fair, All day/ });
  expect(screen.getAllByRole('radio', { name: /, 1 event$/ })).toHaveLength(1);
  expect(screen.getAllByRole('radio', { name: /, 0 events$/ })).toHaveLength(6);
  expect(jest.mocked(Calendar.listEvents).mock.lastCall![0]).toEqual([SYSTEM.calendar]);
  expect(sent['/mailbox/events']).toBeUndefined();
  expect(sent['/mailbox/authorize']).toMatchObject({
    returnTo: 'app',
    codeChallenge: `digest-of-${sent['/mailbox/exchange'].codeVerifier}`,
  });
  expect(jest.mocked(openAuthSessionAsync).mock.lastCall!.slice(0, 2)).toEqual([
    'https://consent.example/',
    'fourmost://mailbox/return',
  ]);
});
