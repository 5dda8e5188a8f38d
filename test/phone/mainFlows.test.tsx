import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tasksIn } from '../browser/matrix';
import { tap, type } from './gestures';
import { LOGIN, renderApp } from './renderApp';

async function pickDay(date: Date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Another day'), 'valueChange', {}, date);
  await tap(/^Another day/);
  const [picker] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  await act(async () => picker.onValueChange!({} as never, date));
}

test('signs in, adds a dated task offline, completes it and finds it on the server', async () => {
  const phone = await renderApp({ signedIn: false });
  await type('Email', LOGIN.email);
  await type('Password', LOGIN.password);
  await tap('Sign in');
  await screen.findByText('No tasks yet');

  await phone.setOnline(false);
  await tap('Add task');
  await type('Title', 'Call supplier');
  await tap('Important', 'checkbox');
  await tap('Urgent', 'checkbox');
  await tap(/^Due date/);
  await pickDay(new Date(2031, 0, 15, 23, 30));
  await tap('Use this day');
  await tap('Save');
  await screen.findByRole('button', { name: 'Do Now 1/5' });
  await tap('Complete, Call supplier');
  expect(await phone.onServer('/tasks')).toEqual([]);

  await phone.setOnline(true);
  await waitFor(async () =>
    expect(await phone.onServer('/tasks')).toMatchObject([
      { title: 'Call supplier', quadrant: 'DO_NOW', dueDate: '2031-01-15', status: 'DONE' },
    ]),
  );
});

describe('without the parts of Intl that Hermes lacks', () => {
  const whole = Intl;
  beforeAll(() => {
    const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = whole;
    globalThis.Intl = {
      Collator,
      DateTimeFormat,
      NumberFormat,
      getCanonicalLocales,
    } as typeof Intl;
  });
  afterAll(() => void (globalThis.Intl = whole));

  test('a full quadrant and plural counts work in Finnish', async () => {
    await renderApp({ locale: 'fi', intents: tasksIn('PLAN', 10) });
    await tap('Suunnittele 10/10');
    await screen.findByRole('heading', { name: 'Suunnittele' });
    await tap('Lisää tehtävä');
    await type('Otsikko', 'Varaa hammaslääkäri');
    await tap('Tallenna');
    await screen.findByText('Suunnittele on täynnä (10/10)');
    await tap('Tallenna myöhemmäksi');
    await tap('Takaisin');
    expect(await screen.findByRole('button', { name: 'Myöhemmin 1' })).toBeOnTheScreen();

    await tap('Asetukset', 'tab');
    expect(await screen.findByText('5 tehtävää')).toBeOnTheScreen();
    for (let limit = 5; limit > 1; limit--) await tap('Pienennä rajaa');
    expect(screen.getByText('1 tehtävä')).toBeOnTheScreen();
  });
});
