import { KeyboardAvoidingView } from 'react-native';
import type { ViewProps } from './View';

export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
