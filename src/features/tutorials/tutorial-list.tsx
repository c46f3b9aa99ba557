import { router } from 'expo-router';
import { type ReactElement } from 'react';

import { type FunctionName } from '@/math/functions/function-table';
import { ListCard } from '@/ui/card';

import { listTutorials } from './tutorial-catalog';
import { TutorialRow } from './tutorial-row';

/** The card of tutorials that are relevant to `fn`. */
export function TutorialList({ fn }: { fn: FunctionName }): ReactElement {
  return (
    <ListCard>
      {listTutorials(fn).map((tutorial) => (
        <TutorialRow
          key={tutorial.id}
          tutorial={tutorial}
          onPress={() => router.navigate(`/tutorial/${tutorial.id}`)}
        />
      ))}
    </ListCard>
  );
}
