import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { FeedbackProvider } from '../components/common/FeedbackProvider';
import { navigationTheme } from '../config/libraryThemes';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { createLinks } from './links';
import { RootNavigator } from './RootNavigator';

export function Navigation() {
  const { colors, scheme } = useTheme();
  const isSignedIn = useAppSelector((state) => state.session.phase === 'signedIn');
  const [links] = useState(createLinks);
  const theme = useMemo(() => navigationTheme(colors, scheme), [colors, scheme]);
  const linking = useMemo(() => links.optionsFor(isSignedIn), [links, isSignedIn]);

  return (
    // A new container for each side of sign-in: no screen, dialog or Undo outlives its account.
    <NavigationContainer
      key={String(isSignedIn)}
      theme={theme}
      linking={linking}
      initialState={links.startFor(isSignedIn)}
      documentTitle={{ formatter: () => 'Fourmost' }}
      onReady={() => {
        links.started(isSignedIn);
        hideSplash();
      }}
    >
      <FeedbackProvider>
        <RootNavigator isSignedIn={isSignedIn} />
      </FeedbackProvider>
    </NavigationContainer>
  );
}
