// A phone keeps the last link for as long as the process lives, and would open it again.
export { clearInitialURL as forgetLink } from 'expo-linking';
