import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

interface OverflowScrollViewProps {
  width: number;
  color: ColorName;
  children: ReactNode;
}

/** Scrolls horizontally beside a permanent chevron, because iOS hides an idle scroll indicator. */
export function OverflowScrollView({ width, color, children }: OverflowScrollViewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { width }]}>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        {children}
      </ScrollView>
      <View aria-hidden testID="scroll-hint" style={styles.hint}>
        <ChevronsRight size={14} color={colors[color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { opacity: 0.7 },
});
