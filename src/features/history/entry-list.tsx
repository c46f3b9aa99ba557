import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type HistoryEntry } from '@/storage/calculation-repository';

import { SwipeableEntry } from './swipeable-entry';
import { useTimestampFormatter } from './timestamp-formatter';

/** Points that are rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;

/** The next page is requested this many viewport heights before the end. */
const NEXT_PAGE_THRESHOLD = 3;

/** FlashList fills the first viewport in batches, with a layout pass after each. Its default is 2 rows. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

interface EntryListProps {
  entries: HistoryEntry[];
  onOpen: (inputs: CalculatorInputs) => void;
  onDelete: (id: string) => void;
  onEndReached: () => void;
  contentContainerStyle: StyleProp<ViewStyle>;
}

export function EntryList({ entries, onOpen, onDelete, ...listProps }: EntryListProps): ReactElement {
  const formatTimestamp = useTimestampFormatter();
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);

  /** Keeps at most one row open. */
  const replaceOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  // FlashList does not render a row again when only its index changes, so the ends are identified by id.
  const firstId = entries.at(0)?.id;
  const lastId = entries.at(-1)?.id;
  const renderEntry: ListRenderItem<HistoryEntry> = useCallback(
    ({ item: entry }) => (
      <SwipeableEntry
        entry={entry}
        isFirst={entry.id === firstId}
        isLast={entry.id === lastId}
        formatTimestamp={formatTimestamp}
        onOpen={onOpen}
        onDelete={onDelete}
        onSwipeStart={replaceOpenSwipeable}
      />
    ),
    [firstId, lastId, formatTimestamp, onOpen, onDelete, replaceOpenSwipeable],
  );

  return (
    <FlashList
      {...listProps}
      testID="history-list"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      onScrollBeginDrag={() => replaceOpenSwipeable(null)}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
