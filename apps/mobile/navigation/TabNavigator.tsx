import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use, type ComponentType } from 'react';
import { PlacementContext } from '../hooks/usePlacement';
import type { TabName, TabParams } from './params';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const hasRail = use(PlacementContext) === 'pane';
  return (
    <PlacementContext value={hasRail ? 'railTab' : 'tab'}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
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
