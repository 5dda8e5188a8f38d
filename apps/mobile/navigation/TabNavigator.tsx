import { use, type ComponentType } from 'react';
import { PlacementContext } from '../hooks/usePlacement';
import { Tabs } from './navigators';
import type { TabName } from './params';
import { Rehearsal } from './Rehearsal';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabNavigator() {
  const hasRail = use(PlacementContext) === 'pane';
  return (
    <PlacementContext value={hasRail ? 'railTab' : 'tab'}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={() => null}
        layout={({ state, navigation, children }) => (
          <>
            {children}
            {!hasRail && (
              <TabBar current={state.routes[state.index]?.name} onSelect={navigation.navigate} />
            )}
          </>
        )}
      >
        {Object.entries(TABS).map(([name, { screen }]) => (
          <Tabs.Screen key={name} name={name as TabName} component={screen as ComponentType} />
        ))}
      </Tabs.Navigator>
      <Rehearsal />
    </PlacementContext>
  );
}
