import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { MIN_TOUCH_TARGET, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { useAnnouncement } from '@/ui/use-announcement';

const APPEARANCE_BY_CAUSE = {
  offline: { Icon: WifiOff, iconColor: 'textMuted' },
  playbackError: { Icon: CircleAlert, iconColor: 'error' },
} as const;

interface PlaybackFailureProps {
  cause: keyof typeof APPEARANCE_BY_CAUSE;
  /** The height of the player that this card replaces. Large text makes the card taller. */
  minHeight: number;
  onRetry: () => void;
}

export function PlaybackFailure({ cause, minHeight, onRetry }: PlaybackFailureProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { Icon, iconColor } = APPEARANCE_BY_CAUSE[cause];
  const message = t(`tutorials.failures.${cause}`);
  useAnnouncement(message);

  return (
    <Card style={[styles.card, { minHeight }]}>
      <Icon size={32} color={colors[iconColor]} />
      <AppText variant="subheading" style={styles.message}>
        {message}
      </AppText>
      <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  message: { textAlign: 'center' },
  button: { minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.sm },
});
