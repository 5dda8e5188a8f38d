import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('a picked file is previewed, imported and synced', async () => {
  const bytes = Buffer.from('Tehtävä;Tärkeys\nSoita Päiville;Suuri');
  const files = {
    pick: async () => ({ name: 'lista.csv', size: bytes.length, read: async () => bytes }),
    share: jest.fn(),
  };
  const phone = await renderApp({ link: 'fourmost://import', services: { files } });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await screen.findByText('1/10');
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));

  await waitFor(async () =>
    expect(await phone.onServer('/tasks')).toMatchObject([
      { title: 'Soita Päiville', quadrant: 'PLAN' },
    ]),
  );
});
