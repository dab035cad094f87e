import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import ScreenHeader from '../Screens/ScreenHeader';

function ChannelListHeader() {
  return (
    <ScreenHeader isTab title={translate('tabs.Chat')}>
      <PillButton
        isSmall
        tone="tonal"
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
