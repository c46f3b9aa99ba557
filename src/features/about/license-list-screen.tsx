import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, type ScrollViewProps, StyleSheet } from 'react-native';

import { AppText } from '@/ui/app-text';
import { Card, Divider } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme/metrics';

import { LinkRow } from './about-rows';
import { PACKAGE_LICENSES, type PackageLicense } from './licenses';

function renderLicenseRow({
  item: { name, licenseType },
  index,
}: ListRenderItemInfo<PackageLicense>): ReactElement {
  const hasRowAbove = index > 0;
  const hasRowBelow = index < PACKAGE_LICENSES.length - 1;
  return (
    <Card style={[hasRowAbove && styles.squareTop, hasRowBelow && styles.squareBottom]}>
      {hasRowAbove && <Divider />}
      <LinkRow
        label={name}
        caption={licenseType}
        onPress={() => router.navigate({ pathname: '/license', params: { name } })}
      />
    </Card>
  );
}

function renderScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScreenScrollView {...scrollViewProps} />;
}

export function LicenseListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.licenses.title')} leadingButton="back" />
      <FlatList
        data={PACKAGE_LICENSES}
        keyExtractor={({ name }) => name}
        renderItem={renderLicenseRow}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            {t('about.licenses.introduction')}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  introduction: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
