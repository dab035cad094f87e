import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import ScreenHeader from '../Screens/ScreenHeader';

function ChannelListHeader() {
  const isTextLarge = useLargeText();
  const browseProps = {
    icon: 'compass-outline',
    label: translate('channels.browse'),
    onPress: () => openScreen('BrowseChannels'),
  };
  return (
    <ScreenHeader isTab title={translate('tabs.Chat')}>
      {isTextLarge ? (
        <IconAction {...browseProps} />
      ) : (
        <PillButton isSmall tone="tonal" {...browseProps} />
      )}
      <IconAction
        icon="square-edit-outline"
        label={translate('channels.newMessage')}
        onPress={() => openScreen('NewConversation')}
      />
    </ScreenHeader>
  );
}

export default ChannelListHeader;
