import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { AppText } from './app-text';
import { LOGO } from './theme/logo';
import { SPACING } from './theme/metrics';

const LOGO_SIZE = 56;

interface AppIdentityProps {
  caption: string;
  /** Sets the direction and alignment of the logo and the text. */
  style: StyleProp<ViewStyle>;
}

/** The app's logo and name. */
export function AppIdentity({ caption, style }: AppIdentityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.identity, style]}>
      <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={LOGO.tileColor} />
        <Path
          d={LOGO.curvePath}
          fill={LOGO.curveColor}
          fillOpacity={LOGO.areaOpacity}
          stroke={LOGO.curveColor}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.text}>
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.md },
  text: { flexShrink: 1 },
});
