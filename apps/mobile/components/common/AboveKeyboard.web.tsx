// A browser shrinks the whole page for its keyboard.
export { View as AboveKeyboard } from './View';
