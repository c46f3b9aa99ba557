import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type ParameterName } from '@/math/functions/trig-function';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { SPACING } from '@/ui/theme/metrics';

import { describeChanges } from './describe-changes';
import { useExploreValue } from './explore-store';
import { ParameterSlider } from './parameter-slider';
import { listSliderStops } from './slider-stops';

export function SliderCard({ parameterNames }: { parameterNames: ParameterName[] }): ReactElement {
  const { t } = useTranslation();
  const inputs = useExploreValue('inputs');
  const trigFunction = useExploreValue('trigFunction');
  // The stops include the values that the screen opened with, so they are computed once.
  const [sliders] = useState(() =>
    parameterNames.map((name) => ({
      name,
      stops: listSliderStops(name, trigFunction, inputs[`${name}Text`]),
    })),
  );
  const changes = describeChanges(t, trigFunction);

  return (
    <Card style={styles.card}>
      {sliders.map(({ name, stops }) => {
        const selectedStop = stops.find(({ text }) => text === inputs[`${name}Text`]);
        return (
          selectedStop && <ParameterSlider key={name} name={name} stops={stops} selectedStop={selectedStop} />
        );
      })}
      <AppText variant="caption" color={changes ? 'text' : 'textMuted'}>
        {changes || t('explore.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
