import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconAction from '../Controls/IconAction';

const MAX_SCALE = 4;
const SCALE_STEP = 2;
const DISMISS_DISTANCE = 120;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  wideViewport: { marginHorizontal: 24, marginBottom: 24 },
  controls: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    flexDirection: 'row',
    gap: 8,
  },
});

/** An image that zooms by pinch, double tap or button. Dragging it down unzoomed calls `onDismiss`. */
function ZoomableImage({ uri, aspectRatio, onDismiss }) {
  const isWide = useWideLayout();
  const zoomRef = useRef(null);
  const [viewportSize, setViewportSize] = useState(null);

  function multiplyScale(factor) {
    const scale = zoomRef.current.getState().scale * factor;
    zoomRef.current.zoom(Math.min(Math.max(scale, 1), MAX_SCALE));
  }

  function handlePanEnd({ translationY }) {
    if (
      translationY > DISMISS_DISTANCE &&
      zoomRef.current?.getState().scale <= 1
    ) {
      onDismiss();
    }
  }

  return (
    <View
      style={[styles.viewport, isWide && styles.wideViewport]}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        onPanEnd={handlePanEnd}
      >
        <Image
          accessible
          aria-label={translate('media.image')}
          source={{ uri }}
          // Android would otherwise decode the image at its unzoomed size.
          resizeMethod="scale"
          style={viewportSize && fitContainer(aspectRatio, viewportSize)}
        />
      </ResumableZoom>
      <View style={styles.controls}>
        <IconAction
          icon="magnify-minus-outline"
          fill="surfaceVariant"
          label={translate('media.zoomOut')}
          onPress={() => multiplyScale(1 / SCALE_STEP)}
        />
        <IconAction
          icon="magnify-plus-outline"
          fill="surfaceVariant"
          label={translate('media.zoomIn')}
          onPress={() => multiplyScale(SCALE_STEP)}
        />
      </View>
    </View>
  );
}

export default ZoomableImage;
