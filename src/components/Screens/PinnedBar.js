import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/fontScaleContext';

/** A View that stays on screen while the content scrolls. Its text grows less, to leave the content room. */
function PinnedBar(props) {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}

export default PinnedBar;
