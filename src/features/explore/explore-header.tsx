import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { ScreenHeader } from '@/ui/screen-header';
import { useSafeAreaWidth } from '@/ui/use-column-width';

import { resetView, stopPlayback, zoomView } from './explore-state';
import { useUpdateExploreState } from './explore-store';
import { PlayButton } from './play-button';

const ZOOM_STEP = 1.5;
/** Includes the header's padding and gaps. */
const BACK_BUTTON_WIDTH = 68;
/** At a font scale of 1. */
const TITLE_WIDTH = 76;

/** The buttons wrap into a second row if large text leaves them too little width. */
export function ExploreHeader(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const maxWidth = useSafeAreaWidth() - BACK_BUTTON_WIDTH - TITLE_WIDTH * fontScale;
  const updateState = useUpdateExploreState();
  const zoomOut = (): void => updateState((state) => zoomView(stopPlayback(state), 1 / ZOOM_STEP));
  const zoomIn = (): void => updateState((state) => zoomView(stopPlayback(state), ZOOM_STEP));
  const resetZoom = (): void => updateState((state) => resetView(stopPlayback(state)));

  return (
    <ScreenHeader title={t('explore.title')} leadingButton="back">
      <View style={[styles.buttons, { maxWidth }]}>
        <IconButton label={t('explore.zoomOut')} icon={ZoomOut} color="textMuted" onPress={zoomOut} />
        <IconButton label={t('explore.zoomIn')} icon={ZoomIn} color="textMuted" onPress={zoomIn} />
        <IconButton label={t('explore.resetView')} icon={RotateCcw} color="textMuted" onPress={resetZoom} />
        <PlayButton />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
