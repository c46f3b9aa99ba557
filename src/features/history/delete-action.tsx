import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

interface DeleteActionProps {
  /** A covered action keeps its width, which the swipe measures, and mounts no button. */
  isRevealed: boolean;
  onPress: () => void;
}

export function DeleteAction({ isRevealed, onPress }: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.action}>
      {isRevealed && (
        <Touchable label={t('history.delete')} onPress={onPress} style={styles.button}>
          <Trash size={22} color={colors.onAccent} />
          <AppText variant="label" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {t('history.delete')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: { width: 88, backgroundColor: colors.error },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xs },
}));
