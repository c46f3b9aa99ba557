import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildRelationChain } from '@/math/expression/builders';
import { type DisplayNumber, getPrimaryForm, listValueLinks } from '@/math/expression/display-number';
import { type Expression, type RelationLink } from '@/math/expression/expression';
import { Formula } from '@/ui/formula/formula';
import { type ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { type FormulaSize } from '@/ui/theme/typography';

/** Formulas and words side by side, wrapping where they do not fit. */
export function ValueLine({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

interface LinkFormulasProps {
  links: RelationLink[];
  size?: FormulaSize;
  color?: ColorName;
  maxWidth?: number;
}

/** The secondary forms of a value, such as `≈ 1.732051`. */
export function LinkFormulas({
  links,
  size = 'caption',
  color = 'textMuted',
  maxWidth,
}: LinkFormulasProps): ReactNode {
  return links.map(({ operator, operand }, linkIndex) => (
    <Formula
      key={linkIndex}
      leadingOperator={operator}
      expression={operand}
      size={size}
      color={color}
      maxWidth={maxWidth}
    />
  ));
}

interface NumberValueProps {
  value: DisplayNumber;
  /** Precedes the value: `x = 2π`. */
  variable?: Expression;
  /** Follows the value. */
  children?: ReactNode;
}

/** A number in its exact form, followed by its decimal. */
export function NumberValue({ value, variable, children }: NumberValueProps): ReactElement {
  const links = listValueLinks(value);
  return (
    <ValueLine>
      <Formula
        expression={variable ? buildRelationChain(variable, links.slice(0, 1)) : getPrimaryForm(value)}
      />
      <LinkFormulas links={links.slice(1)} />
      {children}
    </ValueLine>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    maxWidth: '100%',
  },
});
