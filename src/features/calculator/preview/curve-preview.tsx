import { type ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/ui/card';

export function CurvePreview({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return <Card style={style} />;
}
