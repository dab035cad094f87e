import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/fontScaleContext';

/** A View that does not scroll, such as a header or footer. Its text grows less, so that it still fits. */
function PinnedBar(props) {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}

export default PinnedBar;
