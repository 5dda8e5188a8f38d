import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

// expo-linking exports no handle on its native half, which Jest has replaced with an empty one.
const native = require('../../node_modules/expo-linking/build/ExpoLinking').default;

/** The link that the system remembers for the app, as after a cold start from it. */
export function setLaunchLink(link: string | null) {
  native.getLinkingURL = () => link;
  native.clearInitialURL = () => setLaunchLink(null);
}

const listeners = new Set<(event: { url: string }) => void>();
jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) } as never;
});

/** A link arrives while the app runs. */
export const receiveLink = (url: string) =>
  act(async () => {
    setLaunchLink(url);
    native.emit('onURLReceived', { url });
    for (const listener of [...listeners]) listener({ url });
  });
