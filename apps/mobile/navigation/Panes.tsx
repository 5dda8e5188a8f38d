import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { View } from '../components/common/View';
import { useLayout } from '../hooks/useLayout';
import { PlacementContext } from '../hooks/usePlacement';
import { themedStyles } from '../hooks/useTheme';
import { covered } from './covered';
import type { Stack } from './navigators';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';

export type StackLayoutProps = Parameters<
  NonNullable<ComponentProps<typeof Stack.Navigator>['layout']>
>[0];

const isPanel = ({ name }: { name: string }) => ROUTES[name]?.isPanel;

/**
 * The stack without transitions. A wide window shows a rail, the last whole screen and the top
 * panel beside it. A narrow one shows the top screen.
 */
export function Panes({ state, descriptors, navigation }: StackLayoutProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const [tabs] = state.routes;
  const top = state.routes.at(-1);
  const main = isWide ? state.routes.filter((route) => !isPanel(route)).at(-1) : top;

  return (
    <View style={styles.panes}>
      {isWide && tabs?.name === 'Tabs' && (
        <TabBar
          isRail
          current={getFocusedRouteNameFromRoute(tabs) ?? 'Matrix'}
          onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      {state.routes.map((route) => (
        <View
          key={route.key}
          style={route === main ? styles.main : route === top ? styles.panel : covered}
          aria-hidden={route !== main && route !== top}
        >
          <PlacementContext value={isWide ? (isPanel(route) ? 'panel' : 'pane') : 'stacked'}>
            {descriptors[route.key]?.render()}
          </PlacementContext>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1 },
  panel: {
    width: '36%',
    minWidth: 380,
    maxWidth: 560,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
