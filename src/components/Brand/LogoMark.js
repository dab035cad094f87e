import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** The lectern. The default colors are for a brand-colored background. */
function LogoMark({ size, color, microphoneColor }) {
  const { colors } = useTheme();
  const bodyColor = color ?? colors.onBrand;
  return (
    <Svg width={size} height={size} viewBox="3 3 42 42" aria-hidden>
      <G
        fill={bodyColor}
        stroke={bodyColor}
        strokeWidth={2.4}
        strokeLinejoin="round"
      >
        <Path d="M8.6 25.2 38.4 18l.9 3.6L9.5 28.8z" />
        <Path d="M18.6 26.4 29.4 23.8 27.2 41h-6.4z" />
        <Path d="M14.5 40.8h19v1.4h-19z" />
      </G>
      <Path
        d="M33 19.5C32 12 28 8.2 20 9.6"
        fill="none"
        stroke={bodyColor}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={18} cy={10.2} r={5.2} fill={microphoneColor ?? colors.gold} />
    </Svg>
  );
}

export default LogoMark;
