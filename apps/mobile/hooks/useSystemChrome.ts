import type { Palette, Scheme } from '@fourmost/theme';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

/** Colours what the system draws behind the app, which shows while the keyboard moves. */
export function useSystemChrome({ colors }: { scheme: Scheme; colors: Palette }) {
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
}
