import { type RefObject, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The current section is the one at this fraction of the viewport height. */
const READING_POSITION = 0.3;
/** Scroll offsets are rounded to pixels. */
const OFFSET_TOLERANCE = 1;

interface SectionNavigation {
  scrollViewRef: RefObject<ScrollView | null>;
  currentIndex: number;
  jumpToSection: (sectionIndex: number) => void;
  cancelJump: () => void;
  recordSectionHeight: (sectionIndex: number, height: number) => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

interface Jump {
  sectionIndex: number;
  /** The smallest distance to the section so far. */
  minDistance: number;
}

/** Tracks the current section of a scroll view whose sections are `sectionGap` points apart. */
export function useSectionNavigation(sectionGap: number): SectionNavigation {
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionHeightsRef = useRef<number[]>([]);
  const jumpRef = useRef<Jump | null>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isMotionReduced = useReducedMotion();

  function getSectionOffset(sectionIndex: number): number {
    const precedingHeights = sectionHeightsRef.current.slice(0, sectionIndex);
    return precedingHeights.reduce((offset, height) => offset + height + sectionGap, 0);
  }

  function findVisibleSection({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): number {
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - OFFSET_TOLERANCE;
    const readingOffset = isAtEnd
      ? Infinity
      : Math.max(0, contentOffset.y + READING_POSITION * layoutMeasurement.height);
    return sectionHeightsRef.current.findLastIndex((_, index) => getSectionOffset(index) <= readingOffset);
  }

  function jumpToSection(sectionIndex: number): void {
    jumpRef.current = { sectionIndex, minDistance: Infinity };
    setCurrentIndex(sectionIndex);
    scrollViewRef.current?.scrollTo({ y: getSectionOffset(sectionIndex), animated: !isMotionReduced });
  }

  function cancelJump(): void {
    jumpRef.current = null;
  }

  /** A jump that started before all sections were mounted is repeated with the new offsets. */
  function recordSectionHeight(sectionIndex: number, height: number): void {
    sectionHeightsRef.current[sectionIndex] = height;
    if (jumpRef.current) jumpToSection(jumpRef.current.sectionIndex);
  }

  /** The target of a jump stays current until the view moves away from it, since it may not reach the top. */
  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const jump = jumpRef.current;
    if (jump) {
      const distance = Math.abs(getSectionOffset(jump.sectionIndex) - nativeEvent.contentOffset.y);
      jump.minDistance = Math.min(jump.minDistance, distance);
      if (distance > jump.minDistance + OFFSET_TOLERANCE) cancelJump();
    }
    if (!jumpRef.current) setCurrentIndex(findVisibleSection(nativeEvent));
  }

  return { scrollViewRef, currentIndex, jumpToSection, cancelJump, recordSectionHeight, trackScroll };
}
