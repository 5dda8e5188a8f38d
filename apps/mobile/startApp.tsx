import './config/validation';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './App';
import type { Services } from './services/createServices';
import { endsConsentWindow } from './services/inbox/consentWindow';
import { registerWidgets } from './widgets/registerWidgets';

/** Every entry ends here, having chosen the services and anything that they draw. */
export function startApp(services: Services, overlay?: ReactNode) {
  if (endsConsentWindow()) return;
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services}>{overlay}</App>);
  registerWidgets(services.storage);
}
