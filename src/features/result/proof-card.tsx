import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeProof, describeProofReason } from '@/i18n/solution-text';
import { type Proof } from '@/math/solution/proofs/proof';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { estimateFormulaWidth, Formula } from '@/ui/formula/formula';
import { SPACING } from '@/ui/theme/metrics';
import { useCardContentWidth } from '@/ui/use-column-width';

/** At a font scale of 1, including the gap before it. A reason takes up to two lines at this width. */
const MIN_REASON_WIDTH = 84;
const LEFT_SIDE_GAP = 5;

interface ProofLayout {
  /** The left side is on the first line rather than above it. */
  isLeftSideInline: boolean;
  /** The reasons are beside their lines rather than below them. */
  areReasonsInline: boolean;
  /** Offset of the equals signs. */
  indent: number;
}

/** Chooses the most compact layout in which the widest line of `proof` fits `contentWidth` unbroken. */
function selectLayout(proof: Proof, contentWidth: number, fontScale: number): ProofLayout {
  const leftSideWidth = (estimateFormulaWidth({ expression: proof.left }) + LEFT_SIDE_GAP) * fontScale;
  const lineWidths = proof.lines.map(({ expression }) =>
    estimateFormulaWidth({ expression, leadingOperator: '=' }),
  );
  const remainingWidth = contentWidth - (Math.max(...lineWidths) + MIN_REASON_WIDTH) * fontScale;
  const isLeftSideInline = leftSideWidth <= remainingWidth;
  const indent = isLeftSideInline ? leftSideWidth : SPACING.md;
  return { isLeftSideInline, areReasonsInline: indent <= remainingWidth, indent };
}

export function ProofCard({ proof }: { proof: Proof }): ReactElement {
  const { t } = useTranslation();
  const contentWidth = useCardContentWidth();
  const { fontScale } = useWindowDimensions();
  const { isLeftSideInline, areReasonsInline, indent } = selectLayout(proof, contentWidth, fontScale);
  const { title, claim } = describeProof(t, proof);
  const leftSide = <Formula expression={proof.left} />;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textMuted">
        {claim}
      </AppText>
      {!isLeftSideInline && <View style={styles.row}>{leftSide}</View>}
      {proof.lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.row}>
          <View style={{ width: indent }}>{isLeftSideInline && lineIndex === 0 && leftSide}</View>
          <View style={[styles.statement, areReasonsInline && styles.row]}>
            <Formula leadingOperator="=" expression={line.expression} maxWidth={contentWidth - indent} />
            <AppText
              variant="caption"
              color="textMuted"
              style={areReasonsInline ? styles.reasonBeside : styles.reasonBelow}
            >
              {describeProofReason(t, line)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 36 },
  statement: { flex: 1 },
  reasonBeside: { flex: 1, paddingLeft: SPACING.sm, textAlign: 'right' },
  reasonBelow: { paddingLeft: SPACING.lg, paddingBottom: SPACING.xs },
});
