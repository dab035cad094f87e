import { useLargeText } from '../../utils/useLargeText';
import IconAction from './IconAction';
import PillButton from './PillButton';

/** A labelled action of an app bar. With large text only its icon shows, which leaves the title room. */
function HeaderButton(props) {
  return useLargeText() ? (
    <IconAction color="primary" {...props} />
  ) : (
    <PillButton isSmall tone="tonal" {...props} />
  );
}

export default HeaderButton;
