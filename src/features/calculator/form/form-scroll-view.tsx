import { useAtomValue } from 'jotai';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/ui/theme/metrics';

import { scrollTargetFieldAtom, visibleErrorsAtom } from '../editing/field-atoms';

const TARGET_MARGIN = SPACING.sm;

/** The field named by `scrollTargetFieldAtom` attaches this ref to its outermost view. */
export const ScrollTargetContext = createContext<Ref<View>>(null);

/** Scrolls by the shortest distance that keeps the active or first invalid field and its error in view. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const targetField = useAtomValue(scrollTargetFieldAtom);
  const visibleErrors = useAtomValue(visibleErrorsAtom);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const scrollToTarget = useCallback(() => {
    if (contentRef.current === null) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + TARGET_MARGIN - viewportHeightRef.current;
      const maxOffset = top - TARGET_MARGIN;
      const offset = Math.min(Math.max(scrollOffsetRef.current, minOffset), maxOffset);
      scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    });
  }, [isMotionReduced]);

  // Once no field is active or invalid, the form returns to the position that it had before.
  const hasTarget = targetField !== undefined;
  useEffect(() => {
    if (!hasTarget) return;
    const scrollView = scrollViewRef.current;
    const previousOffset = scrollOffsetRef.current;
    return () => scrollView?.scrollTo({ y: previousOffset, animated: !isMotionReduced });
  }, [hasTarget, isMotionReduced]);

  useEffect(scrollToTarget, [scrollToTarget, targetField, visibleErrors]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToTarget();
      }}
      onContentSizeChange={scrollToTarget}
    >
      <View ref={contentRef} style={styles.content}>
        <ScrollTargetContext value={targetRef}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
