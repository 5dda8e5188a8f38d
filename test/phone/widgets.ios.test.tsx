import { ExtensionStorage } from '@bacons/apple-targets';
import { screen, waitFor } from '@testing-library/react-native';
import { createWidgets } from '../../apps/mobile/services/widgets/widgets';
import { taskIn } from '../browser/matrix';
import { MemoryStorage } from '../fakes/device/MemoryStorage';
import { tap } from './gestures';
import { renderApp } from './renderApp';

test('the app group gets each snapshot, and no title outlives the sign-in', async () => {
  const set = jest.spyOn(ExtensionStorage.prototype, 'set');
  const reload = jest.spyOn(ExtensionStorage, 'reloadWidget');
  const holds = (text: string) =>
    waitFor(() => expect(set).toHaveBeenLastCalledWith('snapshot', expect.stringContaining(text)));

  await renderApp({
    pro: true,
    intents: [taskIn('DO_NOW', 'Send the offer')],
    services: { widgets: createWidgets(new MemoryStorage()) },
  });
  await holds('Send the offer');
  expect(set.mock.contexts[0]).toMatchObject({ appGroup: 'group.app.fourmost' });

  await tap('Settings', 'tab');
  await tap('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await tap('Sign out');
  await holds('Sign in');
  expect(set.mock.lastCall![1]).not.toContain('Send the offer');
  expect(reload).toHaveBeenCalledTimes(set.mock.calls.length);
});
