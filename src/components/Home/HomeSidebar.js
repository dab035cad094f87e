import { StyleSheet } from 'react-native';
import { useThreads } from '../../api/forum';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import ConventionBanner from '../Convention/ConventionBanner';
import SectionHeader from '../Display/SectionHeader';
import ThreadCard from '../Forum/ThreadCard';
import ScrollContent from '../Screens/ScrollContent';

export const SIDEBAR_WIDTH = 380;
const THREAD_COUNT = 4;

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, flexGrow: 0 },
  header: { marginBottom: -10, marginRight: -14 },
});

/** The convention and the latest forum threads, beside the feed on a laptop. */
function HomeSidebar() {
  const threads = useThreads(undefined, '')
    .items.filter((thread) => !thread.pinned)
    .slice(0, THREAD_COUNT);
  return (
    <ScrollContent style={styles.sidebar}>
      <ConventionBanner columnWidth={SIDEBAR_WIDTH} />
      {threads.length > 0 && (
        <SectionHeader
          title={translate('home.latestThreads')}
          style={styles.header}
        >
          <PillButton
            isSmall
            tone="link"
            label={translate('home.allThreads')}
            onPress={() => openScreen('Forum')}
          />
        </SectionHeader>
      )}
      {threads.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} />
      ))}
    </ScrollContent>
  );
}

export default HomeSidebar;
