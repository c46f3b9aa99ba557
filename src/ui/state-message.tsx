import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { ScreenScrollView } from './screen';
import { createStylesHook } from './theme/create-styles-hook';
import { SPACING } from './theme/metrics';

const TILE_SIZE = 112;

interface StateMessageProps {
  /** An icon or a glyph, drawn on a tinted tile. */
  illustration: ReactNode;
  isError?: boolean;
  title: string;
  description: string;
  action: { label: string; onPress: () => void };
}

/** An empty or error state that fills the screen below its header. */
export function StateMessage({
  illustration,
  isError = false,
  title,
  description,
  action,
}: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={[styles.tile, isError && styles.errorTile]}>
        {illustration}
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {description}
      </AppText>
      <Button {...action} style={styles.action} />
    </ScreenScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: 32,
    backgroundColor: colors.accentTint,
  },
  errorTile: { backgroundColor: colors.errorTint },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: SPACING.lg, marginBottom: SPACING.xl },
}));
