import { randomUUID } from 'node:crypto';
import { creating } from '@fourmost/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { renderApp } from '../../../../test/phone/renderApp';

const BODY = `# Plan
- [x] [Ring](tel:+3581) or [run](javascript:void0)

> ![Chart](https://fourmost.test/chart.png)

| Package | Price |
| --- | ---: |
| \`Fixed\` | **12** |`;

test('on a phone a note opens only safe links, and is saved when the app is put away', async () => {
  const note = creating('note', randomUUID(), { body: BODY });
  const phone = await renderApp({ intents: [note], link: `fourmost://notes/${note.id}` });
  jest.mocked(Linking.openURL).mockResolvedValue(true);

  fireEvent.press(await screen.findByRole('link', { name: 'Ring' }));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+3581');
  expect(screen.getByRole('link', { name: 'Chart' })).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(2);

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  fireEvent.changeText(screen.getByDisplayValue(BODY), 'Last words');
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('background');
    }
  });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await phone.onServer('/notes')).toMatchObject([{ body: 'Last words' }]),
  );
});
