import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo } from 'react';
import { FeedbackProvider } from '../components/common/FeedbackProvider';
import { SyncAlerts } from '../components/sync/SyncAlerts';
import { navigationTheme } from '../config/libraryThemes';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';
import { useLinks } from './useLinks';

export function Navigation() {
  const { colors, scheme } = useTheme();
  const isSignedIn = useAppSelector((state) => state.session.phase === 'signedIn');
  const { onReady, ...links } = useLinks(isSignedIn);
  const theme = useMemo(() => navigationTheme(colors, scheme), [colors, scheme]);

  return (
    // A new container for each side of sign-in: no screen, dialog or Undo outlives its account.
    <NavigationContainer
      key={String(isSignedIn)}
      theme={theme}
      {...links}
      documentTitle={{ enabled: false }}
      onReady={() => {
        onReady();
        hideSplash();
      }}
    >
      <FeedbackProvider>
        <RootNavigator isSignedIn={isSignedIn} />
        {isSignedIn && <SyncAlerts />}
      </FeedbackProvider>
    </NavigationContainer>
  );
}
