import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, type AccessibilityProps, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type HistoryEntry } from '@/storage/calculation-repository';
import { playSelectionHaptic } from '@/ui/haptics';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS } from '@/ui/theme/metrics';
import { AccentProvider } from '@/ui/theme/theme-context';

import { DeleteButton } from './delete-button';
import { EntryRow } from './entry-row';
import { summarizeEntry } from './entry-summary';
import { type TimestampFormatter } from './timestamp-formatter';
import { UnreadableRow } from './unreadable-row';

interface SwipeableEntryProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
  formatTimestamp: TimestampFormatter;
  onOpen: (inputs: CalculatorInputs) => void;
  onDelete: (id: string) => void;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export const SwipeableEntry = memo(function SwipeableEntry({
  entry: { id, calculation },
  isFirst,
  isLast,
  formatTimestamp,
  onOpen,
  onDelete,
  onSwipeStart,
}: SwipeableEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // True from the start of a swipe until the row has closed. Releasing a swipe can also fire the row's press.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id]);

  // FlashList reuses this component for another entry, which must not inherit the swipe offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [id]);

  const handleSwipeStart = useCallback(() => {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }, [onSwipeStart, setIsSwiped]);
  const handleClose = useCallback(() => setIsSwiped(false), [setIsSwiped]);

  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: [{ name: 'delete', label: t('history.delete') }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === 'delete') onDelete(id);
    },
  };
  const summary = calculation && summarizeEntry(calculation.inputs);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={playSelectionHaptic}
      onSwipeableClose={handleClose}
      renderRightActions={() => (
        <View style={styles.actionArea}>{isSwiped && <DeleteButton onPress={() => onDelete(id)} />}</View>
      )}
      containerStyle={[styles.container, isFirst && styles.first, isLast && styles.last]}
      childrenContainerStyle={styles.foreground}
    >
      {summary ? (
        <AccentProvider fn={calculation.inputs.fn}>
          <EntryRow
            {...accessibilityProps}
            calculation={calculation}
            summary={summary}
            formatTimestamp={formatTimestamp}
            onPress={isSwiped ? undefined : () => onOpen(calculation.inputs)}
          />
        </AccentProvider>
      ) : (
        <UnreadableRow {...accessibilityProps} />
      )}
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  // The padding is the divider. The last row keeps it: FlashList can throw if a row resizes as the data shrinks.
  container: { paddingBottom: 1, backgroundColor: colors.grid },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // The swipe measures this width before the button is mounted.
  actionArea: { width: 88, backgroundColor: colors.error },
  foreground: { backgroundColor: colors.surface },
}));
