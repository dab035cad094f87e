import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { ConversationContext } from '../../context/conversationContext';
import { startReply } from '../../stores/drafts';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';

const BUTTON_PROPS = { size: 30, iconSize: 20, color: 'onSurfaceVariant' };

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: -2,
    right: 8,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});

/** The actions of the message that has the pointer or the keyboard focus. */
function MessageToolbar({ message }) {
  const { colors } = useTheme();
  const { canReact, canReply, pickReaction, showActions } =
    useContext(ConversationContext);
  return (
    <View
      style={[
        styles.toolbar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {canReact && message.id && (
        <IconAction
          icon="emoticon-plus-outline"
          label={translate('messages.actions.addReaction')}
          onPress={() => pickReaction(message)}
          {...BUTTON_PROPS}
        />
      )}
      {canReply && message.id && (
        <IconAction
          icon="reply-outline"
          label={translate('messages.actions.reply')}
          onPress={() => startReply(message.channelId, message.id)}
          {...BUTTON_PROPS}
        />
      )}
      <IconAction
        icon="dots-horizontal"
        label={translate('messages.actions.open')}
        onPress={() => showActions(message)}
        {...BUTTON_PROPS}
      />
    </View>
  );
}

export default MessageToolbar;
