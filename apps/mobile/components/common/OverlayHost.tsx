import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountOverlays = createContext<((change: number) => void) | null>(null);

/** Where a phone's dialogs and sheets are drawn. It keeps screen readers out of what they cover. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [open, count] = useReducer((sum: number, change: number) => sum + change, 0);
  return (
    <CountOverlays value={count}>
      <Portal.Host>
        <View aria-hidden={open > 0} collapsable={false} style={styles.covered}>
          {children}
        </View>
      </Portal.Host>
    </CountOverlays>
  );
}

export function useCovering(isCovering: boolean) {
  const count = use(CountOverlays);
  useEffect(() => {
    if (!isCovering) return;
    count?.(1);
    return () => count?.(-1);
  }, [count, isCovering]);
}

const styles = StyleSheet.create({ covered: { flex: 1 } });
