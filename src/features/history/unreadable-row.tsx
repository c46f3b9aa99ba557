import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

import { useRowStyles } from './row-styles';

export function UnreadableRow(pressableProps: Omit<PressableProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const rowStyles = useRowStyles();
  return (
    <Touchable {...pressableProps} label={null} style={rowStyles.row}>
      <View style={[rowStyles.tile, rowStyles.mutedTile]}>
        <CircleAlert size={22} color={colors.textMuted} />
      </View>
      <View style={rowStyles.textColumn}>
        <AppText variant="bodyMedium">{t('history.unreadable.title')}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('history.unreadable.description')}
        </AppText>
      </View>
    </Touchable>
  );
}
