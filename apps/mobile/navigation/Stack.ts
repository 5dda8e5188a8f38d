import { createStackNavigator } from '@react-navigation/stack';
import type { StackParams } from './params';

export const Stack = createStackNavigator<StackParams>();
