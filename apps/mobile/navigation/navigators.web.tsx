// The same routers without their views. Those animate nothing in a browser, yet measure the page
// and restyle the covered screen at every step.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '../components/common/View';
import { covered } from './covered';

/** Its `layout` draws the screens. */
function StackNavigator(props: Required<PropsWithChildren>) {
  return useNavigationBuilder(StackRouter, props).render(null);
}

/** Drawn at its first visit, and then kept. */
function Scene({ isCurrent, children }: { isCurrent: boolean; children: ReactNode }) {
  const [wasVisited, setVisited] = useState(isCurrent);
  if (isCurrent && !wasVisited) setVisited(true);
  return (
    wasVisited && (
      <View aria-hidden={!isCurrent} style={isCurrent ? StyleSheet.absoluteFill : covered}>
        {children}
      </View>
    )
  );
}

function TabNavigator(props: Required<PropsWithChildren>) {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <View style={styles.scenes}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isCurrent={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({ scenes: { position: 'relative', flex: 1 } });
