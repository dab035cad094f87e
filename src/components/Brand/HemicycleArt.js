import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HEMICYCLE_PALETTES } from '../../constants/colors';
import LogoMark from './LogoMark';

const WIDTH = 356;
const HEIGHT = 186;
const CENTER = 178;
const ROWS = [
  { radius: 82, seatCount: 13, accents: [], highlights: [] },
  { radius: 104, seatCount: 16, accents: [2, 13], highlights: [8] },
  { radius: 126, seatCount: 19, accents: [9], highlights: [4, 15] },
  { radius: 148, seatCount: 22, accents: [5, 16], highlights: [0, 11] },
  { radius: 170, seatCount: 25, accents: [1, 12, 23], highlights: [7, 18] },
];
// Below this width, five rows of seats are too small to read.
const COMPACT_WIDTH = 160;
const COMPACT_ROWS = [
  { radius: 72, seatCount: 8, accents: [], highlights: [] },
  { radius: 104, seatCount: 11, accents: [2], highlights: [7] },
  { radius: 136, seatCount: 14, accents: [5, 12], highlights: [] },
  { radius: 168, seatCount: 17, accents: [8], highlights: [1, 14] },
];

const styles = StyleSheet.create({
  mark: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});

function getSeatColor(row, rowIndex, seatIndex, palette) {
  if (palette.accent && row.accents.includes(seatIndex)) {
    return palette.accent;
  }
  if (palette.highlight && row.highlights.includes(seatIndex)) {
    return palette.highlight;
  }
  return palette.rows[rowIndex];
}

/** Returns the path data of the seats by color. One element for each seat is slow to mount. */
function buildSeatPaths(palette, isCompact, hasMark) {
  const seatRadius = isCompact ? 10 : 6.5;
  const halfCircle = `a${seatRadius} ${seatRadius} 0 0 0 0`;
  const circle = `${halfCircle} ${2 * seatRadius}${halfCircle} ${-2 * seatRadius}z`;
  const pathsByColor = {};
  // The compact mark takes the space of the innermost row.
  const rows = isCompact ? COMPACT_ROWS.slice(hasMark ? 1 : 0) : ROWS;
  rows.forEach((row, rowIndex) => {
    for (let seatIndex = 0; seatIndex < row.seatCount; seatIndex += 1) {
      const angle = (Math.PI * seatIndex) / (row.seatCount - 1);
      const x = CENTER + row.radius * Math.cos(angle);
      const y = CENTER - (isCompact ? 2 : 0) - row.radius * Math.sin(angle);
      const color = getSeatColor(row, rowIndex, seatIndex, palette);
      pathsByColor[color] ??= '';
      pathsByColor[color] += `M${x} ${y - seatRadius}${circle}`;
    }
  });
  return pathsByColor;
}

/** The brand artwork: a chamber of seats. `palette` is 'brand', 'gold', 'light' or 'dark'. */
function HemicycleArt({
  width,
  palette: paletteName = 'brand',
  hasMark = true,
}) {
  const palette = HEMICYCLE_PALETTES[paletteName];
  const isCompact = width < COMPACT_WIDTH;
  const height = (width * HEIGHT) / WIDTH;
  return (
    <View style={{ width, height }} aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {Object.entries(buildSeatPaths(palette, isCompact, hasMark)).map(
          ([color, path]) => (
            <Path key={color} d={path} fill={color} />
          )
        )}
      </Svg>
      {hasMark && (
        <View style={styles.mark}>
          <LogoMark
            size={width * (isCompact ? 0.23 : 0.19)}
            color={palette.mark}
            microphoneColor={palette.microphone}
          />
        </View>
      )}
    </View>
  );
}

export default memo(HemicycleArt);
