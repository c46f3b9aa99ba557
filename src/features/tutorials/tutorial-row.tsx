import Play from 'lucide-react-native/icons/play';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

import { formatDuration } from './format-duration';
import { THUMBNAILS } from './thumbnails';
import { type Tutorial } from './tutorial-catalog';

interface TutorialRowProps {
  tutorial: Tutorial;
  onPress: () => void;
}

export function TutorialRow({ tutorial, onPress }: TutorialRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { id, title } = tutorial;
  const duration = formatDuration(tutorial.durationSec);

  return (
    <Touchable label={t('tutorials.rowLabel', { title, duration })} onPress={onPress} style={styles.row}>
      <Image source={THUMBNAILS[id]} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {duration}
        </AppText>
      </View>
      <View style={styles.playBadge}>
        <Play size={14} color={colors.accent} fill={colors.accent} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 88, height: 50, borderRadius: RADIUS.small, backgroundColor: colors.accentTint },
  text: { flex: 1 },
  playBadge: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.accentTint },
}));
