import { StyleSheet } from 'react-native';
import { useReactors } from '../../api/messages';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import BottomSheet from '../Dialogs/BottomSheet';
import EmojiGlyph from '../Emoji/EmojiGlyph';
import MemberRow from '../Lists/MemberRow';
import ListSkeleton from '../Screens/ListSkeleton';
import RequestState from '../Screens/RequestState';

const styles = StyleSheet.create({ more: { alignSelf: 'center' } });

/** Who reacted to a message, and with what. */
function ReactorSheet({ messageId, onClose }) {
  const reactors = useReactors(messageId);

  function renderReactor({ emoji, profile }) {
    return (
      <MemberRow
        key={emoji + profile.id}
        profile={profile}
        trailing={<EmojiGlyph value={emoji} size={24} />}
        onPress={() => {
          onClose();
          openScreen('Profile', { profileId: profile.id });
        }}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={translate('messages.reactionsTitle')}
      onClose={onClose}
    >
      <RequestState
        isCompact
        query={reactors}
        skeleton={<ListSkeleton count={3} />}
      >
        {() => reactors.items.map(renderReactor)}
      </RequestState>
      {reactors.hasNextPage && (
        <PillButton
          isSmall
          tone="link"
          label={translate('common.loadMore')}
          isBusy={reactors.isFetchingNextPage}
          onPress={() => reactors.fetchNextPage()}
          style={styles.more}
        />
      )}
    </BottomSheet>
  );
}

export default ReactorSheet;
