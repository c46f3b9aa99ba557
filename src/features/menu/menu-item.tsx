import { useDrawerStatus } from 'expo-router/drawer';
import { type LucideIcon } from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/app-text';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

interface MenuItemProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isCurrent?: boolean;
  /** Marks an item that opens the system browser. */
  isExternal?: boolean;
}

export function MenuItem({
  label,
  icon: Icon,
  onPress,
  isCurrent = false,
  isExternal = false,
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isMenuOpen = useDrawerStatus() === 'open';
  const contentColor = isCurrent ? 'accent' : 'text';

  return (
    <Touchable
      role="link"
      label={label}
      accessibilityState={{ selected: isCurrent }}
      accessibilityHint={isExternal ? t('common.opensInBrowser') : undefined}
      tabIndex={isMenuOpen ? 0 : -1}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.currentItem]}
    >
      <Icon size={22} color={colors[contentColor]} />
      <AppText variant="button" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {isExternal && <ExternalLink size={16} color={colors.textMuted} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  currentItem: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
