import Check from 'lucide-react-native/icons/check';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

import { OfferHero } from './offer-hero';
import { PurchaseControls } from './purchase-controls';

const BENEFIT_NAMES = ['noBanners', 'payOnce', 'restorable'] as const;

// Window heights below which the buttons would start off screen.
const MIN_HEIGHT_FOR_WAVE = 720;
const MIN_HEIGHT_FOR_SINGLE_COLUMN = 500;
/** In a taller window, buttons at the bottom edge would be far from the offer. */
const MAX_HEIGHT_FOR_BOTTOM_CONTROLS = 1000;

function selectLayout(width: number, height: number): 'twoColumns' | 'fullHeightColumn' | 'topAlignedColumn' {
  if (width > height && height < MIN_HEIGHT_FOR_SINGLE_COLUMN) return 'twoColumns';
  return height > MAX_HEIGHT_FOR_BOTTOM_CONTROLS ? 'topAlignedColumn' : 'fullHeightColumn';
}

function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListCard>
      {BENEFIT_NAMES.map((benefitName) => (
        <View key={benefitName} style={styles.benefit}>
          <Check size={20} color={colors.accent} />
          <AppText variant="bodyMedium" style={styles.benefitText}>
            {t(`removeAds.benefits.${benefitName}`)}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

export function RemoveAdsScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const layout = selectLayout(width, height);
  const sectionStyle = [styles.section, layout === 'twoColumns' && styles.column];

  return (
    <Screen>
      <ScreenHeader title={t('removeAds.title')} leadingButton="menu" />
      <ScreenScrollView contentContainerStyle={styles[layout]}>
        <View style={sectionStyle}>
          <OfferHero hasWave={height >= MIN_HEIGHT_FOR_WAVE} />
          <BenefitList />
        </View>
        <View style={[sectionStyle, styles.controls]}>
          <PurchaseControls />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullHeightColumn: { justifyContent: 'space-between' },
  topAlignedColumn: { gap: SPACING.xl },
  twoColumns: { flexGrow: 0, flexDirection: 'row', maxWidth: '100%', gap: SPACING.lg },
  section: { gap: SPACING.md },
  // Yoga keeps the computed flex basis of a mounted view, so `flex: 1` would be ignored after a rotation.
  column: { width: '50%', flexShrink: 1 },
  // A notice appears above the buttons without moving them.
  controls: { justifyContent: 'flex-end' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  benefitText: { flex: 1 },
});
