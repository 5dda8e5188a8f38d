import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { Services } from './services/createServices';

/** Every entry ends here, having chosen the services. */
export function startApp(services: Services) {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
