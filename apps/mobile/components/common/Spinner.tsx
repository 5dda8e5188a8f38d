import { ActivityIndicator } from 'react-native-paper';

/** In a file of its own, so that Paper's animations are not set up before something is busy. */
export const Spinner = ActivityIndicator;
