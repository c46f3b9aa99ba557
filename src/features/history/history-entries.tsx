import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { HISTORY_SORTS, type HistorySort } from '@/storage/history-sort';
import { Notice } from '@/ui/notice';
import { COLUMN_STYLE } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/theme/metrics';

import { EntryList } from './entry-list';
import { type LoadedList } from './history-list-state';
import { type ListOperations } from './use-list-operations';

interface HistoryEntriesProps {
  list: LoadedList;
  operations: ListOperations;
  selectedSort: HistorySort;
  onSelectSort: (sort: HistorySort) => void;
  onOpen: (inputs: CalculatorInputs) => void;
}

/** The sort control, the list and the notice of a failed operation. */
export function HistoryEntries({
  list,
  operations,
  selectedSort,
  onSelectSort,
  onOpen,
}: HistoryEntriesProps): ReactElement {
  const { t } = useTranslation();
  const insetStyle = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  const { failedOperation, retryOperation } = operations;

  return (
    <>
      <View style={[COLUMN_STYLE, styles.sortControl]}>
        <SegmentedControl
          label={t('history.sortLabel')}
          options={HISTORY_SORTS.map((sort) => ({ value: sort, label: t(`history.sorts.${sort}`) }))}
          selectedValue={selectedSort}
          onSelect={onSelectSort}
        />
      </View>
      {/* FlashList can throw when most of its data disappears, so it is unmounted when empty and keyed by order. */}
      {list.entries.length > 0 && (
        <EntryList
          key={list.sort}
          entries={list.entries}
          onOpen={onOpen}
          onDelete={operations.deleteEntry}
          onEndReached={operations.loadNextPage}
          contentContainerStyle={[COLUMN_STYLE, insetStyle]}
        />
      )}
      {/* Below the list, the notice moves no row under a finger. */}
      {failedOperation && (
        <View style={[COLUMN_STYLE, styles.notice, insetStyle]}>
          <Notice
            severity="error"
            message={t(`history.failures.${failedOperation.name}`)}
            action={{ label: t('common.retry'), onPress: () => void retryOperation(failedOperation) }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sortControl: { paddingBottom: SPACING.md },
  notice: { paddingTop: SPACING.md },
});
