import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlacementContext } from '../hooks/usePlacement';
import { covered } from './covered';
import type { TabName, TabParams } from './params';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

/** `useNavigationState` misses a change of tab that comes from outside, as the rail's does. */
const CurrentTab = createContext<TabName | undefined>(undefined);

/** In a browser the other tabs would stay within the keyboard's reach. */
function Scene({ name, children }: { name: TabName; children: ReactNode }) {
  const isCurrent = use(CurrentTab) === name;
  return <View style={isCurrent ? StyleSheet.absoluteFill : covered}>{children}</View>;
}

export function TabNavigator() {
  const hasRail = use(PlacementContext) === 'pane';
  return (
    <PlacementContext value={hasRail ? 'railTab' : 'tab'}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        layout={({ state, children }) => (
          <CurrentTab value={state.routes[state.index]?.name}>{children}</CurrentTab>
        )}
        screenLayout={({ route, children }) => <Scene name={route.name}>{children}</Scene>}
        tabBar={({ state, navigation }) =>
          !hasRail && (
            <TabBar
              current={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {Object.entries(TABS).map(([name, { screen }]) => (
          <Tabs.Screen key={name} name={name as TabName} component={screen as ComponentType} />
        ))}
      </Tabs.Navigator>
    </PlacementContext>
  );
}
