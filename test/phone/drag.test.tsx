import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { taskIn } from '../browser/matrix';
import { renderApp } from './renderApp';

const CORNERS = { 'Do Now': [0, 0], Plan: [200, 0], Delegate: [0, 300], Later: [200, 300] };

beforeAll(() => {
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (this: View, answer) {
    const [x, y] = CORNERS[this.props['aria-label']!] ?? [0, 0];
    answer(x, y, 190, 290);
  });
});

/** Holds a task's row, carries it to a point in the matrix, and ends the gesture there. */
async function drag(name: string, point: { x: number; y: number }, state: State) {
  let row = await screen.findByRole('link', { name });
  while (!row.props.onStartShouldSetResponderCapture) row = row.parent!;
  row.props.onStartShouldSetResponderCapture();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, x: 50, y: 50 },
      point,
      { state, ...point },
    ]),
  );
}

test('a held task moves to where it is dropped, unless the system takes the touch away', async () => {
  const intents = [taskIn('DO_NOW', 'Call supplier'), taskIn('DO_NOW', 'File VAT')];
  const phone = await renderApp({ intents });

  await drag('File VAT', { x: 250, y: 100 }, State.CANCELLED);
  await drag('Call supplier', { x: 50, y: 400 }, State.END);

  await screen.findByRole('button', { name: 'Delegate 1/15' });
  await waitFor(async () =>
    expect(await phone.onServer('/tasks')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ title: 'Call supplier', quadrant: 'DELEGATE' }),
        expect.objectContaining({ title: 'File VAT', quadrant: 'DO_NOW' }),
      ]),
    ),
  );
});
