import { type Tutorial } from '@/features/tutorials/tutorial-catalog';

import { type Animation, createAnimation } from './animation';
import { AMPLITUDE_STORYBOARD } from './storyboards/amplitude';
import { COSINE_STORYBOARD } from './storyboards/cosine';
import { FREQUENCY_STORYBOARD } from './storyboards/frequency';
import { SINE_STORYBOARD } from './storyboards/sine';
import { TANGENT_STORYBOARD } from './storyboards/tangent';

export function createTutorialAnimation({ id, title }: Tutorial): Animation {
  switch (id) {
    case 'sine':
      return createAnimation(title, SINE_STORYBOARD);
    case 'cosine':
      return createAnimation(title, COSINE_STORYBOARD);
    case 'tangent':
      return createAnimation(title, TANGENT_STORYBOARD);
    case 'amplitude':
      return createAnimation(title, AMPLITUDE_STORYBOARD);
    case 'frequency':
      return createAnimation(title, FREQUENCY_STORYBOARD);
  }
}
