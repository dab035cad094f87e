import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import HeaderButton from '../Controls/HeaderButton';
import IconAction from '../Controls/IconAction';
import ScreenHeader from '../Screens/ScreenHeader';

function ChannelListHeader() {
  return (
    <ScreenHeader isTab title={translate('tabs.Chat')}>
      <HeaderButton
        icon="compass-outline"
        label={translate('channels.browse')}
        onPress={() => openScreen('BrowseChannels')}
      />
      <IconAction
        icon="square-edit-outline"
        label={translate('channels.newMessage')}
        onPress={() => openScreen('NewConversation')}
      />
    </ScreenHeader>
  );
}

export default ChannelListHeader;
