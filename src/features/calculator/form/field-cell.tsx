import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type FieldName } from '@/math/input/calculator-inputs';

import { computeFieldWidth } from './field-metrics';
import { ScrollTargetContext } from './form-scroll-view';
import { useFieldText } from './use-field-text';
import { scrollTargetFieldAtom } from '../editing/field-atoms';

/** An item of a wrapping row that widens with the text of `field`, up to a row of its own. */
export function FieldCell({ field, children }: { field: FieldName; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scrollTargetRef = useContext(ScrollTargetContext);
  const isScrollTarget = useAtomValue(scrollTargetFieldAtom) === field;
  const width = computeFieldWidth(field, useFieldText(field)) * fontScale;

  return (
    <View
      ref={isScrollTarget ? scrollTargetRef : null}
      testID={`field-${field}`}
      style={[styles.cell, { width }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
