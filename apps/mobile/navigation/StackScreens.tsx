import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLayout } from '../hooks/useLayout';
import { Panes, type StackLayoutProps } from './Panes';

/** The stack's own sliding cards, or panes in a wide window. */
export function StackScreens(props: StackLayoutProps) {
  const { isWide } = useLayout();
  const { state, navigation } = props;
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
