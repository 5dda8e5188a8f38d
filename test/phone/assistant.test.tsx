import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import PagerView from 'react-native-pager-view';
import { saveDemoKey } from '../../dev/mobile/demoAi';
import { daysOld } from '../browser/assistant';
import { tasksIn } from '../browser/matrix';
import { FAKE_TRANSCRIPT, fakeAiClient } from '../fakes/ai';
import { tap } from './gestures';
import { createPhone, renderApp } from './renderApp';

const setAppState = (state: 'active' | 'background') =>
  act(async () => {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    for (const [event, listener] of [...calls]) if (event === 'change') listener(state);
  });

test('a review follows a swipe of the native pager', async () => {
  const intents = [...tasksIn('DO_NOW', 1, daysOld(10)), ...tasksIn('PLAN', 1, daysOld(10))];
  await renderApp({ intents });
  await tap('Review 2 older tasks');
  await tap('Keep, DO_NOW 1');
  expect(screen.queryByRole('button', { name: 'Keep, PLAN 1' })).toBeNull();

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });
  await tap('Keep, PLAN 1');
  await tap('Finish');
  expect(screen.getByText('2 tasks handled')).toBeOnTheScreen();
});

test('voice leads to the system settings, and never sends a recording that was cut off', async () => {
  let isAllowed = false;
  const recording = { file: { size: 1 }, discard: jest.fn() } as any;
  const recorder = { start: async () => {}, stop: async () => recording, level: () => 0.5 };
  const permission = async () => isAllowed;
  const phone = await createPhone({ pro: true });
  phone.services.connectAi = async (key) => fakeAiClient(key);
  phone.services.loadMicrophone = async () => ({
    requestPermission: permission,
    hasPermission: permission,
    useRecorder: () => recorder,
  });
  await saveDemoKey(phone.services, phone.account.user);
  await phone.launch('fourmost://voice');

  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  isAllowed = true;
  await setAppState('active');
  await tap('Hold to record');
  await setAppState('background');
  await screen.findByText('Your recording is kept');
  expect(recording.discard).not.toHaveBeenCalled();

  await tap('Send');
  await screen.findByDisplayValue(FAKE_TRANSCRIPT);
  expect(recording.discard).toHaveBeenCalledTimes(1);
  await tap('Approve, Call Anna on 040 123 4567');
  await waitFor(async () => expect(await phone.onServer('/tasks')).toHaveLength(1));
});
