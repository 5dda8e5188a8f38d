import { screen } from '@testing-library/react-native';
import { storeBilling } from '../../apps/mobile/modules/store-billing';
import { tap } from './gestures';
import { renderApp } from './renderApp';

test('a build without the native module starts, and says where Pro is sold', async () => {
  expect(storeBilling).toBeNull();
  await renderApp();
  await tap('CRM', 'tab');

  await screen.findByText(/^Subscribe in the Fourmost app/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
