import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from './theme/create-styles-hook';
import { RADIUS } from './theme/metrics';

/** A rounded surface without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.grid },
}));
