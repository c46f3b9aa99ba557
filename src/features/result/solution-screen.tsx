import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services-context';
import { useSaveRetry } from '@/state/calculation-saving';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SPACING } from '@/ui/theme/metrics';
import { useFallibleAction } from '@/ui/use-fallible-action';

import { formatSharedText } from './result-text';
import { SolutionLayout, type SolutionLayoutProps } from './solution-layout';
import { useAnswerAnnouncement } from './use-answer-announcement';

function RetryNotice({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice severity="error" message={message} action={action} style={styles.notice} />;
}

/** A component of its own, so that a change of the save state does not render the solution again. */
function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const retrySave = useSaveRetry();
  return retrySave && <RetryNotice message={t('result.saveFailed')} onRetry={retrySave} />;
}

/** The notices are outside the scrolling content, so they are visible at every scroll offset. */
export function SolutionScreen(props: Omit<SolutionLayoutProps, 'onShare'>): ReactElement {
  const { solution, onEdit } = props;
  const { t } = useTranslation();
  const { shareText } = useServices();
  const sharing = useFallibleAction(() => shareText(formatSharedText(t, solution)));
  useAnswerAnnouncement(solution);

  return (
    <Screen>
      <ScreenHeader title={t('result.title')} leadingButton="back">
        <IconButton label={t('result.edit')} icon={Pencil} onPress={onEdit} />
        <IconButton label={t('result.share')} icon={Share} onPress={sharing.runAction} />
      </ScreenHeader>
      <SaveFailureNotice />
      {sharing.hasFailed && <RetryNotice message={t('result.shareFailed')} onRetry={sharing.runAction} />}
      <SolutionLayout {...props} onShare={sharing.runAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
