import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';

import { formatPolylines } from '@/math/plot/svg-path';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

// All in points. The wave is as wide as the widest card, which clips it.
const WAVE_HEIGHT = 112;
const WAVE_MIDLINE = WAVE_HEIGHT / 2;
const WAVE_AMPLITUDE = 37;
const WAVE_PERIOD = 206;
const SAMPLE_SPACING = 4;

const WAVE_POINTS = Array.from({ length: MAX_CONTENT_WIDTH / SAMPLE_SPACING + 1 }, (_, sampleIndex) => {
  const x = sampleIndex * SAMPLE_SPACING;
  return { x, y: WAVE_MIDLINE - WAVE_AMPLITUDE * Math.sin((2 * Math.PI * x) / WAVE_PERIOD) };
});
const CURVE_PATH = formatPolylines([WAVE_POINTS]);
const AREA_PATH = `${CURVE_PATH}V${WAVE_MIDLINE}Z`;

export function OfferHero({ hasWave }: { hasWave: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.hero}>
      <AppText variant="display" color="onHero" style={styles.headline}>
        {t('removeAds.headline')}
      </AppText>
      {hasWave && (
        <Svg aria-hidden width={MAX_CONTENT_WIDTH} height={WAVE_HEIGHT}>
          <Path d={AREA_PATH} fill={colors.onHeroEmphasis} fillOpacity={0.1} />
          <Path
            d={CURVE_PATH}
            fill="none"
            stroke={colors.onHeroEmphasis}
            strokeWidth={3}
            strokeLinecap="square"
          />
        </Svg>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { paddingVertical: SPACING.sm, backgroundColor: colors.hero },
  headline: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
}));
