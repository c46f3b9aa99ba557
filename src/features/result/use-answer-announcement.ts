import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { type Solution } from '@/math/solution/solution';

import { formatAnnouncement } from './result-text';

/** Longer than the screen transition, whose focus change would interrupt the announcement. */
export const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak the answer once the screen has opened. */
export function useAnswerAnnouncement(solution: Solution): void {
  const { t } = useTranslation();
  const message = formatAnnouncement(t, solution);

  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
