import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone has no window title, and its screen reader finds a new screen by itself. */
export const useArrival = (_title: string | undefined): Ref<View> => null;
