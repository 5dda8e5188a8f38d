import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

export interface PagerProps {
  position: number;
  /** The user has swiped to a page. */
  onTurn(position: number): void;
  children: ReactElement[];
}

export function Pager({ position, onTurn, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) pager.current?.setPageWithoutAnimation(position);
    else pager.current?.setPage(position);
  }, [isMotionReduced, position]);

  return (
    <PagerView
      ref={pager}
      onPageSelected={({ nativeEvent }) => onTurn(nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((page, index) => (
        <View
          key={page.key}
          collapsable={false}
          aria-hidden={index !== position}
          style={styles.page}
        >
          {Math.abs(index - position) <= 1 && page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 }, page: { width: '100%', height: '100%' } });
