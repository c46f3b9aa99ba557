import { type ReactElement } from 'react';

import { HistoryScreen } from '@/features/history/history-screen';

export default function HistoryRoute(): ReactElement {
  return <HistoryScreen />;
}
