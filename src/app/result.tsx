import { type ReactElement } from 'react';

import { ResultScreen } from '@/features/result/result-screen';
import { TutorialList } from '@/features/tutorials/tutorial-list';

export default function ResultRoute(): ReactElement {
  return <ResultScreen TutorialList={TutorialList} />;
}
