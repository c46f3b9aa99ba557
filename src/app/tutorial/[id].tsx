import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';

import { TutorialScreen } from '@/features/tutorials/tutorial-screen';

export default function TutorialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TutorialScreen tutorialId={id} />;
}
