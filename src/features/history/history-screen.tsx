import { useIsFocused, useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import { useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { loadInputsAtom } from '@/state/calculator-atoms';
import { openInputRoute } from '@/state/input-routes';
import { Button } from '@/ui/button';
import { FunctionGlyph } from '@/ui/function-glyph';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { StateMessage } from '@/ui/state-message';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

import { HistoryEntries } from './history-entries';
import { hasEntries } from './history-list-state';
import { HistoryPlaceholder } from './history-placeholder';
import { useHistoryList } from './use-history-list';
import { useListOperations } from './use-list-operations';

const SHOW_CALCULATOR_ACTION = DrawerActions.jumpTo('index');

function FocusedHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const loadInputs = useSetAtom(loadInputsAtom);
  const { state, dispatch, selectedSort, selectSort, retryLoad } = useHistoryList();
  const operations = useListOperations(state, dispatch);

  /** Puts the filled Calculator below Result, so that going back shows the entry's inputs. */
  const openEntry = useCallback(
    (inputs: CalculatorInputs) => {
      loadInputs(inputs);
      navigation.dispatch(SHOW_CALCULATOR_ACTION);
      openInputRoute('/result', inputs);
    },
    [loadInputs, navigation],
  );

  function renderContent(): ReactElement {
    if (state.status === 'loading') return <HistoryPlaceholder />;
    if (state.status === 'failed') {
      return (
        <StateMessage
          isError
          illustration={<CircleAlert size={48} strokeWidth={1.5} color={colors.error} />}
          title={t('history.loadError.title')}
          description={t('history.loadError.description')}
          action={{ label: t('common.tryAgain'), onPress: retryLoad }}
        />
      );
    }
    if (!hasEntries(state)) {
      return (
        <StateMessage
          illustration={<FunctionGlyph fn="sin" size={76} strokeWidth={0.9} />}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
          action={{
            label: t('history.empty.action'),
            onPress: () => navigation.dispatch(SHOW_CALCULATOR_ACTION),
          }}
        />
      );
    }
    return (
      <HistoryEntries
        list={state}
        operations={operations}
        selectedSort={selectedSort ?? state.sort}
        onSelectSort={selectSort}
        onOpen={openEntry}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} leadingButton="menu">
        {hasEntries(state) && (
          <Button
            variant="errorLink"
            label={t('history.clearAll')}
            onPress={operations.clearHistory}
            isDisabled={operations.isClearing}
            style={styles.clearButton}
          />
        )}
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}

/** The drawer keeps a visited screen mounted. Unmounting the content releases the pages that were loaded. */
export function HistoryScreen(): ReactElement | null {
  return useIsFocused() ? <FocusedHistoryScreen /> : null;
}

const styles = StyleSheet.create({
  clearButton: { paddingHorizontal: SPACING.sm },
});
