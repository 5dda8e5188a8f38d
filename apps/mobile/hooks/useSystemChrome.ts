import type { Palette, Scheme } from '@fourmost/theme';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { useAppSelector } from './useStore';

/** Themes the system's pickers, and the ground that shows while the keyboard moves. */
export function useSystemChrome({ colors }: { scheme: Scheme; colors: Palette }) {
  const chosen = useAppSelector((state) => state.preferences.theme);
  useEffect(
    () => Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen),
    [chosen],
  );
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
}
