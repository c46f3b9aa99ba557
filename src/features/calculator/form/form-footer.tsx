import { useAtom, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areOptionsOpenAtom } from '@/state/calculator-atoms';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { SPACING } from '@/ui/theme/metrics';

import { closeOptionsAtom } from '../editing/field-atoms';

/** The hint on default values, and the link that opens or closes the options. */
export function FormFooter(): ReactElement {
  const { t } = useTranslation();
  const [areOptionsOpen, setAreOptionsOpen] = useAtom(areOptionsOpenAtom);
  const closeOptions = useSetAtom(closeOptionsAtom);

  return (
    <View style={styles.footer}>
      {!areOptionsOpen && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('calculator.defaultsHint')}
        </AppText>
      )}
      <Button
        variant="link"
        label={t(areOptionsOpen ? 'calculator.closeOptions' : 'calculator.openOptions')}
        onPress={areOptionsOpen ? closeOptions : () => setAreOptionsOpen(true)}
        style={styles.optionsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  hint: { flexShrink: 1, padding: SPACING.xs },
  optionsButton: { flexShrink: 1 },
});
