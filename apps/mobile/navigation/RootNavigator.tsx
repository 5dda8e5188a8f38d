import { Fragment, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { Panes, type StackLayoutProps } from './Panes';
import type { StackParams } from './params';
import { isOpenTo, ROUTES } from './routes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

function StackLayout(props: StackLayoutProps) {
  const { isWide } = useLayout();
  const [showsPanes, setShowsPanes] = useState(isWide);
  // Changing over mounts every screen anew, so it waits until no form can be open.
  if (showsPanes !== isWide && props.state.routes.length === 1) setShowsPanes(isWide);
  return showsPanes ? <Panes {...props} /> : props.children;
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const routes = Object.entries(ROUTES).filter(([name]) => isOpenTo(name, isSignedIn));
  return (
    <Stack.Navigator
      layout={(props) => <StackLayout {...props} />}
      // A panel that is handed another record starts afresh.
      screenLayout={({ route: { params }, children }) => (
        <Fragment key={params && 'id' in params ? params.id : undefined}>{children}</Fragment>
      )}
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {routes.map(([name, { screen }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={screen as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
