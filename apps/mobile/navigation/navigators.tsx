import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { StackParams, TabParams } from './params';

export const Stack = createStackNavigator<StackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();
