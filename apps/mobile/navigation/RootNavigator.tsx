import { CommonActions } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { CrashGuard } from '../components/common/CrashGuard';
import { useShortcuts } from '../hooks/useShortcuts';
import { useAppSelector } from '../hooks/useStore';
import { Stack } from './navigators';
import type { StackLayoutProps } from './Panes';
import type { StackParams } from './params';
import { replacingRecords } from './replacingRecords';
import { isOpenTo, ROUTES } from './routes';
import { SHORTCUTS } from './shortcuts';
import { StackScreens } from './StackScreens';
import { TabNavigator } from './TabNavigator';

function StackLayout(props: StackLayoutProps) {
  const { state, navigation } = props;
  const areOn = useAppSelector(({ preferences }) => preferences.shortcuts);
  const offered = SHORTCUTS.filter(({ screen }) => areOn && state.routeNames.includes(screen));
  useShortcuts({
    ...Object.fromEntries(
      offered.map(({ key, screen }) => [
        key,
        () => navigation.dispatch(CommonActions.navigate(screen)),
      ]),
    ),
    Escape: () => state.index > 0 && navigation.goBack(),
  });

  return <StackScreens {...props} />;
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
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
      screenOptions={{ headerShown: false }}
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
