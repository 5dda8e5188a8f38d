import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './components/common/CrashGuard';
import { GestureRoot } from './components/common/GestureRoot';
import { LayoutProvider } from './components/common/LayoutProvider';
import { ThemeProvider } from './components/common/ThemeProvider';
import { TranslationProvider } from './components/common/TranslationProvider';
import { FONT_FILES } from './config/fonts';
import { useDeviceEvents } from './hooks/useDeviceEvents';
import { useLanguage } from './hooks/useLanguage';
import { ServicesContext } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { Navigation } from './navigation/Navigation';
import { ObstacleScreen } from './screens/sync/ObstacleScreen';
import type { Services } from './services/createServices';
import { createStore } from './store/createStore';

/** Draws nothing, and so leaves the splash up, until the first screen can be drawn whole. */
function Screens() {
  useDeviceEvents();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasLanguage = useLanguage();
  const phase = useAppSelector((state) => state.session.phase);
  if (!hasLanguage || !(hasFonts || fontError)) return null;
  return (
    <>
      {phase !== 'starting' && <Navigation />}
      <ObstacleScreen />
    </>
  );
}

export function App({ services, children }: { services: Services; children?: ReactNode }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <TranslationProvider>
              <LayoutProvider>
                <ThemeProvider>
                  <CrashGuard>
                    <Screens />
                  </CrashGuard>
                  {children}
                </ThemeProvider>
              </LayoutProvider>
            </TranslationProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </Provider>
    </ServicesContext>
  );
}
