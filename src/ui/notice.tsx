import { type LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { type ColorName } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme-context';
import { useAnnouncement } from './use-announcement';

type NoticeSeverity = 'error' | 'info' | 'success';

const APPEARANCE_BY_SEVERITY: Record<
  NoticeSeverity,
  { icon: LucideIcon; fill: ColorName; content: ColorName }
> = {
  error: { icon: CircleAlert, fill: 'errorTint', content: 'error' },
  info: { icon: Info, fill: 'accentTint', content: 'accent' },
  success: { icon: CircleCheck, fill: 'accentTint', content: 'accent' },
};

interface NoticeProps {
  severity: NoticeSeverity;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message with an optional action. The screen reader announces it when it appears. */
export function Notice({ severity, message, action, style }: NoticeProps): ReactElement {
  const colors = useColors();
  const { icon: Icon, fill, content } = APPEARANCE_BY_SEVERITY[severity];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon size={20} color={colors[content]} />
      <AppText variant="bodyMedium" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant={severity === 'error' ? 'errorLink' : 'link'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
});
