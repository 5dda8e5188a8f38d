import { paletteOf } from '@fourmost/theme';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../../config/libraryThemes';
import { useAppSelector } from '../../hooks/useStore';
import { useSystemChrome } from '../../hooks/useSystemChrome';
import { ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const chosen = useAppSelector((state) => state.preferences.theme);
  const accent = useAppSelector((state) => state.preferences.accent);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const theme = useMemo(() => ({ scheme, colors: paletteOf(scheme, accent) }), [scheme, accent]);
  const paper = useMemo(() => paperTheme(theme.colors, theme.scheme), [theme]);
  useSystemChrome(theme);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
