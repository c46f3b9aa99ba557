import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Solution } from '@/math/solution/solution';
import { ResultGraph } from '@/ui/graph/result-graph';
import { ScreenScrollView } from '@/ui/screen';
import { SectionHeading } from '@/ui/section-heading';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme/metrics';
import { UnitCircle } from '@/ui/unit-circle/unit-circle';
import { PaneWidthContext, useSafeAreaWidth } from '@/ui/use-column-width';

import { ActionButtons } from './action-buttons';
import { IncrementalMount } from './incremental-mount';
import { KeyPointsTable } from './key-points-table';
import { NotablePointsCard } from './notable-points-card';
import { ProofCard } from './proof-card';
import { QuantitiesCard } from './quantities-card';
import { type Section, SectionScrollView } from './section-scroll-view';
import { StepsCard } from './steps-card';
import { SummaryCard } from './summary-card';

/** At a font scale of 1. A screen that fits two such panes is split. */
const MIN_PANE_WIDTH = 360;

export interface SolutionLayoutProps {
  solution: Solution;
  tutorialList: ReactNode;
  onEdit: () => void;
  onShare: () => void;
  onExplore: () => void;
}

/** One scrolling column, or on a wide screen the answer and its pictures beside the derivation. */
export function SolutionLayout({
  solution,
  tutorialList,
  onEdit,
  onShare,
  onExplore,
}: SolutionLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The panes overlap by one gutter, so that the gap between them equals the outer margins.
  const paneWidth = Math.min((useSafeAreaWidth() + SPACING.lg) / 2, MAX_CONTENT_WIDTH);

  const answer: Section = {
    id: 'answer',
    content: (
      <IncrementalMount>
        <>
          <SummaryCard solution={solution} />
          <NotablePointsCard solution={solution} />
        </>
        <ResultGraph solution={solution} onExplore={onExplore} />
      </IncrementalMount>
    ),
  };
  const quantities: Section = {
    id: 'quantities',
    content: (
      <IncrementalMount>
        <SectionHeading title={t('result.sections.quantities')} />
        <QuantitiesCard quantities={solution.quantities} />
        <SectionHeading title={t('result.headings.keyPoints')} />
        <KeyPointsTable keyPoints={solution.keyPoints} />
      </IncrementalMount>
    ),
  };
  const steps: Section = {
    id: 'steps',
    content: (
      <IncrementalMount>
        <SectionHeading title={t('result.sections.steps')} />
        <StepsCard steps={solution.steps} />
      </IncrementalMount>
    ),
  };
  const proofs: Section = {
    id: 'proofs',
    content: (
      <>
        <SectionHeading title={t('result.sections.proofs')} />
        {solution.proofs.map((proof) => (
          <ProofCard key={proof.claimId} proof={proof} />
        ))}
      </>
    ),
  };
  const circle: Section = {
    id: 'circle',
    content: (
      <>
        <SectionHeading title={t('result.headings.circle')} />
        <UnitCircle solution={solution} />
        <ActionButtons onEdit={onEdit} onShare={onShare} />
      </>
    ),
  };
  const videos: Section = {
    id: 'videos',
    content: (
      <>
        <SectionHeading title={t('result.headings.videos')} />
        {tutorialList}
      </>
    ),
  };

  if (paneWidth < MIN_PANE_WIDTH * fontScale) {
    return <SectionScrollView sections={[answer, quantities, steps, proofs, circle, videos]} />;
  }
  return (
    <PaneWidthContext value={paneWidth}>
      <View style={styles.panes}>
        <View style={[styles.leadingPane, { width: paneWidth }]}>
          <ScreenScrollView>
            <IncrementalMount>
              {answer.content}
              {circle.content}
            </IncrementalMount>
          </ScreenScrollView>
        </View>
        <View style={{ width: paneWidth }}>
          <SectionScrollView sections={[quantities, steps, proofs, videos]} />
        </View>
      </View>
    </PaneWidthContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  leadingPane: { marginRight: -SPACING.lg, paddingTop: SPACING.xs },
});
