import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Globe from 'lucide-react-native/icons/globe';
import Pi from 'lucide-react-native/icons/pi';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useServices } from '@/services/services-context';
import { AppIdentity } from '@/ui/app-identity';
import { ListCard } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionHeading } from '@/ui/section-heading';
import { SPACING } from '@/ui/theme/metrics';
import { useFallibleAction } from '@/ui/use-fallible-action';

import { FactRow, LinkRow } from './about-rows';

function PrivacyPolicyRow(): ReactElement {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = useServices().config;
  const { runAction, hasFailed } = useFallibleAction(() => Linking.openURL(privacyPolicyUrl));
  return (
    <LinkRow
      isExternal
      icon={ShieldCheck}
      label={t('about.privacyPolicy')}
      onPress={runAction}
      errorMessage={hasFailed ? t('common.linkFailed') : undefined}
    />
  );
}

function AdPrivacyOptionsRow({ showForm }: { showForm: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { runAction, hasFailed } = useFallibleAction(showForm);
  return (
    <LinkRow
      icon={SlidersHorizontal}
      label={t('about.adPrivacyOptions')}
      onPress={runAction}
      errorMessage={hasFailed ? t('about.adPrivacyOptionsFailed') : undefined}
    />
  );
}

interface AboutScreenProps {
  /** Null where the ad provider requires no privacy options form. */
  showAdPrivacyOptions: (() => Promise<void>) | null;
}

export function AboutScreen({ showAdPrivacyOptions }: AboutScreenProps): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} leadingButton="menu" />
      <ScreenScrollView>
        <ListCard>
          <AppIdentity caption={t('about.version', { version: appVersion })} style={styles.identity} />
          <LinkRow
            icon={Scale}
            label={t('about.licenses.title')}
            onPress={() => router.navigate('/licenses')}
          />
          <PrivacyPolicyRow />
          {showAdPrivacyOptions && <AdPrivacyOptionsRow showForm={showAdPrivacyOptions} />}
        </ListCard>

        <SectionHeading title={t('about.dataHeading')} />
        <ListCard>
          <FactRow icon={Smartphone} factName="localData" />
          <FactRow icon={Globe} factName="network" />
        </ListCard>

        <SectionHeading title={t('about.contentHeading')} />
        <ListCard>
          <FactRow icon={Pi} factName="math" />
          <FactRow icon={Clapperboard} factName="videos" />
          <FactRow icon={Type} factName="fonts" />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
});
