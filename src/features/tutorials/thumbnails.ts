import { type ImageSourcePropType } from 'react-native';

import { type TutorialId } from './tutorial-catalog';

/** Bundled, so that the list is complete offline. `npm run tutorials:render` writes the files. */
export const THUMBNAILS: Record<TutorialId, ImageSourcePropType> = {
  sine: require('../../../assets/tutorials/sine.png'),
  cosine: require('../../../assets/tutorials/cosine.png'),
  tangent: require('../../../assets/tutorials/tangent.png'),
  amplitude: require('../../../assets/tutorials/amplitude.png'),
  frequency: require('../../../assets/tutorials/frequency.png'),
};
