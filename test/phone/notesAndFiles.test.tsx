import { randomUUID } from 'node:crypto';
import { creating } from '@fourmost/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { renderApp } from './renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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

test("a picked file is imported, and the picker's copy of it is deleted", async () => {
  const copy = new File(Paths.cache, 'picked');
  copy.write('BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Päivi Mäki\r\nEND:VCARD');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: copy.uri, name: 'a.vcf' }] });
  const phone = await renderApp({ pro: true, link: 'fourmost://import' });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Import' }));
  await screen.findByText('Everything is synced.');
  expect(await phone.onServer('/contacts')).toMatchObject([{ name: 'Päivi Mäki' }]);
  expect(copy.exists).toBe(false);
});

test('a backup goes to the share sheet as a file', async () => {
  const note = creating('note', randomUUID(), { body: 'Hyvää päivää' });
  await renderApp({ intents: [note], link: 'fourmost://export' });

  await screen.findByText(/^1\snote$/);
  fireEvent.press(screen.getByRole('button', { name: 'Export backup' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(JSON.parse(await shared.text()).notes).toMatchObject([note.fields]);
});
