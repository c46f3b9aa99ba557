import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/app-text';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

/** Fills the area that a swipe reveals behind a row. */
export function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable label={t('history.delete')} onPress={onPress} style={styles.button}>
      <Trash size={22} color={colors.onAccent} />
      <AppText variant="label" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {t('history.delete')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xs },
});
