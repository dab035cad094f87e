import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import ConfirmEmailBanner from '../Account/ConfirmEmailBanner';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import NextUpStrip from '../Events/NextUpStrip';
import AnnouncementStrip from './AnnouncementStrip';
import ShortcutRow from './ShortcutRow';
import WelcomeCard from './WelcomeCard';

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 16 },
  nextUp: { marginTop: 8 },
  newsHeader: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 2,
  },
});

/** The sections of Home above the chapter's posts. Each has its own query. */
function FeedHeader({ canPost }) {
  return (
    <>
      <ShortcutRow />
      <ConfirmEmailBanner style={styles.banner} />
      <WelcomeCard />
      <AnnouncementStrip />
      <NextUpStrip style={styles.nextUp} />
      <SectionHeader
        title={translate('posts.scopes.chapter')}
        style={styles.newsHeader}
      >
        {canPost && (
          <PillButton
            isSmall
            tone="tonal"
            icon="plus"
            label={translate('posts.new')}
            onPress={() => openScreen('PostEditor', { scope: 'chapter' })}
          />
        )}
      </SectionHeader>
    </>
  );
}

export default memo(FeedHeader);
