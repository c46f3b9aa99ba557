import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './theme/metrics';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
