import { type LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type about } from '@/i18n/en';
import { AppText } from '@/ui/app-text';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

interface FactRowProps {
  icon: LucideIcon;
  factName: keyof typeof about.facts;
}

export function FactRow({ icon: Icon, factName }: FactRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <Icon size={20} color={colors.accent} />
      <View style={styles.text}>
        <AppText variant="subheading">{t(`about.facts.${factName}.title`)}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t(`about.facts.${factName}.description`)}
        </AppText>
      </View>
    </View>
  );
}

interface LinkRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  caption?: string;
  /** Marks a row that opens the system browser. */
  isExternal?: boolean;
  errorMessage?: string;
}

export function LinkRow({
  label,
  onPress,
  icon: Icon,
  caption,
  isExternal = false,
  errorMessage,
}: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const TrailingIcon = isExternal ? ExternalLink : ChevronRight;
  return (
    <>
      <Touchable
        role="link"
        label={caption === undefined ? label : `${label}, ${caption}`}
        accessibilityHint={isExternal ? t('common.opensInBrowser') : undefined}
        onPress={onPress}
        style={[styles.row, styles.linkRow]}
      >
        {Icon && <Icon size={20} color={colors.accent} />}
        <View style={styles.text}>
          <AppText variant="subheading">{label}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
        </View>
        <TrailingIcon size={18} color={colors.textMuted} />
      </Touchable>
      {errorMessage !== undefined && <Notice severity="error" message={errorMessage} style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  linkRow: { alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
