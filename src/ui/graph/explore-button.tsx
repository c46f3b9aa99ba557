import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '../app-text';
import { createStylesHook } from '../theme/create-styles-hook';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import { Touchable } from '../touchable';

interface ExploreButtonProps {
  onPress: () => void;
  /** Shows the icon without the label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ExploreButton({ onPress, isCompact = false, style }: ExploreButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable label={t('graph.explore')} onPress={onPress} style={[styles.target, style]}>
      <View style={[styles.pill, isCompact && styles.compactPill]}>
        <SlidersHorizontal size={15} color={colors.accent} />
        {!isCompact && (
          <AppText variant="label" color="accent">
            {t('graph.explore')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  compactPill: { paddingHorizontal: 9, paddingVertical: 9 },
}));
