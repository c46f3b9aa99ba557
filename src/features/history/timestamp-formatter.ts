import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundListener } from '@/state/use-foreground-listener';

export type TimestampFormatter = (timestamp: number) => { date: string; time: string };

/**
 * Returns a formatter for the device's time zone that omits the year of `now` and gives the day of `now` as
 * `todayLabel`. `locale` defaults to the device's locale.
 */
export function createTimestampFormatter(now: Date, todayLabel: string, locale?: string): TimestampFormatter {
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  function formatDate(date: Date): string {
    if (date.toDateString() === now.toDateString()) return todayLabel;
    return date.getFullYear() === now.getFullYear() ? dayFormat.format(date) : fullDateFormat.format(date);
  }

  return (timestamp) => ({ date: formatDate(new Date(timestamp)), time: timeFormat.format(timestamp) });
}

/** Renews the formatter when the app returns to the foreground, where the day or the time zone can differ. */
export function useTimestampFormatter(): TimestampFormatter {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => new Date());
  useForegroundListener(useCallback(() => setNow(new Date()), []));
  return useMemo(() => createTimestampFormatter(now, t('history.today')), [now, t]);
}
