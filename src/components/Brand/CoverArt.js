import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { COVER_PALETTES } from '../../constants/colors';
import { pickByHash } from '../../utils/text';
import { TILE_DRAWERS, TILE_KINDS, TILE_SIZE } from './coverTiles';

const PATTERNS = ['ballot', 'speech', 'arches', 'rings'];
const VIEW_HEIGHT = TILE_SIZE * TILE_KINDS.length;
const RING_SPACING = 24.6;

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });

function getCoverPalette(id) {
  return pickByHash(id.slice(1), Object.values(COVER_PALETTES));
}

function drawTiles(pattern, palette, viewWidth) {
  // The columns are centered, and none is added for a remainder too narrow to show a shape.
  const columnCount = Math.ceil(viewWidth / TILE_SIZE - 0.25);
  const margin = (viewWidth - columnCount * TILE_SIZE) / 2;
  return TILE_KINDS.flatMap((kinds, rowIndex) => {
    const isStaggered = pattern === 'arches' && rowIndex === 1;
    const offset = isStaggered ? margin - TILE_SIZE / 2 : margin;
    const length = isStaggered ? columnCount + 1 : columnCount;
    return Array.from({ length }, (_, columnIndex) => {
      return (
        <G
          key={`${rowIndex}-${columnIndex}`}
          transform={`translate(${columnIndex * TILE_SIZE + offset} ${rowIndex * TILE_SIZE})`}
        >
          {TILE_DRAWERS[pattern](
            kinds[columnIndex % kinds.length],
            palette,
            columnIndex
          )}
        </G>
      );
    });
  });
}

function drawRings(palette, viewWidth) {
  const center = { cx: viewWidth * 0.72, cy: VIEW_HEIGHT };
  const ringCount = Math.ceil(Math.hypot(center.cx, center.cy) / RING_SPACING);
  return (
    <G>
      <Circle {...center} r={18.5} fill={palette.accent} />
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle
          key={index}
          {...center}
          r={37 + index * RING_SPACING}
          fill="none"
          stroke={index === 0 ? palette.highlight : palette.midtone}
          strokeWidth={RING_SPACING / 2}
          strokeOpacity={index < 2 ? 1 : Math.max(0.12, 0.55 - index * 0.08)}
        />
      ))}
    </G>
  );
}

/** A generated cover that fills its width. `id` selects the pattern and palette unless they are given. */
function CoverArt({
  id,
  height,
  pattern = pickByHash(id, PATTERNS),
  palette: paletteName,
  style,
}) {
  const [width, setWidth] = useState(null);
  const palette = COVER_PALETTES[paletteName] ?? getCoverPalette(id);
  const viewWidth = (width * VIEW_HEIGHT) / height;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { height, backgroundColor: palette.background },
        style,
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      {width !== null && (
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${viewWidth} ${VIEW_HEIGHT}`}
          style={StyleSheet.absoluteFill}
        >
          {pattern === 'rings'
            ? drawRings(palette, viewWidth)
            : drawTiles(pattern, palette, viewWidth)}
        </Svg>
      )}
    </View>
  );
}

export default memo(CoverArt);
