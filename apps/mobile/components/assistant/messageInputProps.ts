import type { TextInputProps } from 'react-native';

/** For a field of several lines that grows with its text, and sends on Enter. */
export const messageInputProps = (send: () => void): TextInputProps => ({
  submitBehavior: 'blurAndSubmit',
  onSubmitEditing: send,
});
