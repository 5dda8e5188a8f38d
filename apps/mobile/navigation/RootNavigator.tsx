import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { CrashGuard } from '../components/common/CrashGuard';
import { useLayout } from '../hooks/useLayout';
import { useShortcuts } from '../hooks/useShortcuts';
import { covered, DETACHES_COVERED } from './covered';
import { Panes, type StackLayoutProps } from './Panes';
import type { StackParams } from './params';
import { replacingRecords } from './replacingRecords';
import { isOpenTo, ROUTES } from './routes';
import { SHORTCUTS } from './shortcuts';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { usePreloading } from './usePreloading';

function StackLayout(props: StackLayoutProps) {
  const { isWide } = useLayout();
  const { state, navigation } = props;
  const offered = SHORTCUTS.filter(({ screen }) => state.routeNames.includes(screen));
  useShortcuts({
    ...Object.fromEntries(
      offered.map(({ key, screen }) => [
        key,
        () => navigation.dispatch(CommonActions.navigate(screen)),
      ]),
    ),
    Escape: () => state.index > 0 && navigation.goBack(),
  });

  const [showsPanes, setShowsPanes] = useState(isWide);
  const [keptTab, keepTab] = useState<string>();
  const [home, ...above] = state.routes;
  // Changing over mounts every screen anew, so it waits until no form can be open, and then
  // returns to the tab that was showing.
  if (showsPanes !== isWide && home && above.length === 0) {
    setShowsPanes(isWide);
    keepTab(getFocusedRouteNameFromRoute(home));
  }
  useEffect(() => {
    if (keptTab) navigation.dispatch(CommonActions.navigate('Tabs', { screen: keptTab }));
  }, [keptTab, navigation, showsPanes]);
  return showsPanes ? <Panes {...props} /> : props.children;
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  usePreloading(isSignedIn);
  const home = isSignedIn ? 'Tabs' : 'SignIn';
  const routes = Object.entries(ROUTES).filter(([name]) => isOpenTo(name, isSignedIn));
  return (
    <Stack.Navigator
      initialRouteName={home}
      UNSTABLE_router={replacingRecords}
      layout={(props) => <StackLayout {...props} />}
      // The key makes a panel that is handed another record start afresh.
      screenLayout={({ route: { params }, navigation, children }) => (
        <CrashGuard
          key={params && 'id' in params ? params.id : undefined}
          onLeave={() => navigation.reset({ routes: [{ name: home }] })}
        >
          {children}
        </CrashGuard>
      )}
      screenOptions={({ navigation }) => ({
        headerShown: false,
        detachPreviousScreen: DETACHES_COVERED,
        cardStyle: [styles.card, !DETACHES_COVERED && !navigation.isFocused() && covered],
      })}
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {routes.map(([name, { screen }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={screen as ComponentType}
          // Another prefill opens another form, over the draft that is there.
          getId={name === 'NewTask' ? ({ params }) => JSON.stringify(params ?? {}) : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
