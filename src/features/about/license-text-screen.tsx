import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme/metrics';

import { getLicenseText, PACKAGE_LICENSES } from './licenses';

/** Shows the license of the package in the route parameter `name`, or the list if there is none. */
export function LicenseTextScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams();
  const license = PACKAGE_LICENSES.find((candidate) => candidate.name === name);
  if (license === undefined) return <Redirect href="/licenses" />;

  return (
    <Screen>
      <ScreenHeader title={t('about.licenses.detailTitle')} leadingButton="back" />
      {/* The text has no control, so the scroll view itself takes the focus of a hardware keyboard. */}
      <ScreenScrollView tabIndex={0}>
        <Card style={styles.card}>
          <AppText role="heading" variant="heading">
            {license.name}
          </AppText>
          <AppText selectable variant="bodySmall" color="textMuted">
            {getLicenseText(license)}
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
});
