import { launcher } from './launcher';
import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { createWidgets } from '../../apps/mobile/services/widgets/widgets';
import { taskIn, tasksIn } from '../browser/matrix';
import { MemoryStorage } from '../fakes/device/MemoryStorage';
import { tap } from './gestures';
import { receiveLink } from './links';
import { createPhone } from './renderApp';

const { textsOf, linkOf, viewsOf, wake } = launcher;

// Jest's phone has its text at twice the size.
jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

let phone: Awaited<ReturnType<typeof createPhone>>;
// Or the sign-out that ends a test would redraw the widgets during the next.
afterEach(() => void (phone && (phone.services.widgets = null)));

async function launchWithWidgets() {
  const offer = taskIn('DO_NOW', 'Send the offer', { notes: 'New prices', dueDate: '2031-01-15' });
  phone = await createPhone({ pro: true, intents: [offer, ...tasksIn('PLAN', 2)] });
  phone.services.widgets = createWidgets(phone.services.storage);
  await phone.launch();
  await waitFor(() => expect(textsOf('Matrix')).toContain('2/10'));
}

test('acceptance check 10: offline, with the app gone, a widget shows the last counts and when they were saved', async () => {
  await launchWithWidgets();
  await phone.setOnline(false);
  await tap('Complete, PLAN 1');
  await waitFor(() => expect(textsOf('Matrix')).toContain('1/10'));
  const savedLabel = textsOf('Matrix').find((text) => /^Saved \d+ \w+ \d\d:\d\d$/.test(text));
  const storage = new MemoryStorage(new Map((phone.services.storage as MemoryStorage).data));
  screen.unmount();

  await wake('Matrix', storage);
  expect(textsOf('Matrix').join('|')).toBe(
    `Do Now|1/5|Send the offer|Plan|1/10|PLAN 2|Delegate|0/15|No tasks|Later|0|No tasks|${savedLabel}|+`,
  );
  expect(viewsOf('Matrix', 'dark')[0]).toMatchObject({ backgroundColor: '#262626' });
  await wake('Matrix', storage, { widgetAction: 'WIDGET_RESIZED', width: 160, height: 160 });
  expect(textsOf('Matrix')).not.toContain('Send the offer');

  await wake('LockScreen', storage);
  expect(textsOf('LockScreen')).toEqual(['Do Now 1/5', 'Plan 1/10 · Delegate 0/15', savedLabel]);

  await wake('Tasks', storage);
  expect(textsOf('Tasks').slice(0, 4)).toEqual(['Do Now', '1/5', 'Send the offer', '15 Jan 2031']);
  await wake('Tasks', storage, { widgetAction: 'WIDGET_CLICK', clickAction: 'NEXT_QUADRANT' });
  await wake('Tasks', storage);
  expect(textsOf('Tasks').slice(0, 3)).toEqual(['Plan', '1/10', 'PLAN 2']);
});

test('each link of a widget opens what it names, until Pro lapses', async () => {
  await launchWithWidgets();
  await receiveLink(linkOf('Tasks', 'Send the offer'));
  await screen.findByText('New prices');
  for (const name of ['Do Now', 'Plan', 'Delegate', 'Later']) {
    await receiveLink(linkOf('Matrix', name));
    await screen.findByRole('heading', { name });
  }
  expect(linkOf('LockScreen', 'Do Now')).toBe(linkOf('Matrix', 'Do Now'));
  await receiveLink(linkOf('Matrix', 'Add task'));
  await screen.findByRole('heading', { name: 'New task' });

  await phone.setOnline(false);
  phone.server.setProUntil(phone.account.user.id, '2020-01-01T00:00:00.000Z');
  await phone.setOnline(true);
  await waitFor(() => expect(textsOf('Matrix')).toContain('Widgets come with Pro.'));
  await receiveLink(linkOf('Matrix', 'Fourmost Pro'));
  await screen.findAllByRole('heading', { name: 'Widgets' });
});

test('a widget placed before the app was ever opened asks to sign in', async () => {
  await wake('Matrix', new MemoryStorage(), { widgetAction: 'WIDGET_ADDED' });
  expect(linkOf('Matrix', 'Sign in')).toBe('fourmost://');
});
