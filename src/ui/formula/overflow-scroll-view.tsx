import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { type ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme-context';

interface OverflowScrollViewProps {
  width: number;
  color: ColorName;
  children: ReactNode;
}

/** Scrolls horizontally above a permanent hint, because iOS hides an idle scroll indicator. */
export function OverflowScrollView({ width, color, children }: OverflowScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ width }}>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        {children}
      </ScrollView>
      <View aria-hidden style={styles.hint}>
        <AppText variant="captionMedium" color={color}>
          {t('common.scrollFormula')}
        </AppText>
        <MoveHorizontal size={14} color={colors[color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
});
