/** The tiles of the generated covers. Each draws one 56-unit cell; `kind` comes from TILE_KINDS. */
import { Circle, G, Path, Rect } from 'react-native-svg';

export const TILE_SIZE = 56;

// One repeating sequence per row. 'plain' and 'alternate' use the midtone.
export const TILE_KINDS = [
  ['accent', 'plain', 'plain', 'alternate', 'alternate', 'highlight', 'plain'],
  ['alternate', 'highlight', 'plain', 'plain', 'accent', 'alternate', 'plain'],
];

function drawBallotTile(kind, palette) {
  if (kind === 'plain') {
    return <Circle cx={28} cy={28} r={22.4} fill={palette.midtone} />;
  }
  if (kind === 'alternate') {
    return (
      <Rect
        x={8}
        y={8}
        width={40}
        height={40}
        rx={9}
        fill="none"
        stroke={palette.midtone}
        strokeWidth={5}
      />
    );
  }
  return (
    <G>
      <Rect
        x={5.6}
        y={5.6}
        width={44.8}
        height={44.8}
        rx={11.2}
        fill={palette[kind]}
      />
      <Path
        d="M17.9 28.6l7.3 7.3 13.4-15.1"
        fill="none"
        stroke={palette.background}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function drawSpeechTile(kind, palette, columnIndex) {
  if (kind === 'alternate' && columnIndex % 2 === 1) {
    return <Circle cx={28} cy={28} r={9} fill={palette.highlight} />;
  }
  const outline =
    columnIndex % 2 === 0
      ? 'M28 53.2a25.2 25.2 0 1 0-25.2-25.2v25.2z'
      : 'M28 53.2a25.2 25.2 0 1 1 25.2-25.2v25.2z';
  return (
    <G>
      <Path d={outline} fill={palette[kind] ?? palette.midtone} />
      {kind === 'highlight' &&
        [16.8, 28, 39.2].map((x) => (
          <Circle key={x} cx={x} cy={28} r={3.4} fill={palette.background} />
        ))}
    </G>
  );
}

function drawArchTile(kind, palette) {
  return (
    <Path
      d="M9 56V30.8a19 19 0 0 1 38 0V56"
      fill="none"
      stroke={palette[kind] ?? palette.midtone}
      strokeWidth={10}
    />
  );
}

export const TILE_DRAWERS = {
  ballot: drawBallotTile,
  speech: drawSpeechTile,
  arches: drawArchTile,
};
