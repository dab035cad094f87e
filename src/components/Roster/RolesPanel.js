import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChapterOverviews } from '../../api/administration';
import { useRoster } from '../../api/roster';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import SearchField from '../Controls/SearchField';
import NoticeBanner from '../Display/NoticeBanner';
import SectionHeader from '../Display/SectionHeader';
import MemberRow from '../Lists/MemberRow';
import PagedList from '../Screens/PagedList';
import ChapterChip from './ChapterChip';
import { chooseRole } from './roleDialogs';
import RosterEmptyState from './RosterEmptyState';

const MAX_VACANCY_COUNT = 3;

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
  vacancy: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  heading: { paddingHorizontal: SCREEN_MARGIN },
});

function describeMember(member) {
  return member.holdsPresidency && member.role === 'state_officer'
    ? translate('roleList.presidentOf', { chapter: member.chapter.name })
    : member.chapter.name;
}

/** The Roles tab. It lists the leaders, or after a search or chapter filter anyone to promote. */
function RolesPanel({ initialChapterId }) {
  const [searchText, setSearchText] = useState('');
  const [chapterId, setChapterId] = useState(initialChapterId);
  const query = useDebouncedValue(searchText.trim());
  const leadersOnly = !query && !chapterId;
  const roster = useRoster({ query, chapterId, leadersOnly, status: 'active' });
  const vacantChapters = useChapterOverviews().items.filter(
    (chapter) =>
      chapter.active &&
      !chapter.president &&
      chapter.memberCount > 0 &&
      (leadersOnly || chapter.id === chapterId)
  );

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={translate('roleList.search')}
        style={styles.search}
      />
      <PagedList
        query={roster}
        header={
          <>
            {vacantChapters.slice(0, MAX_VACANCY_COUNT).map(({ id, name }) => (
              <NoticeBanner
                key={id}
                icon="gavel"
                tone="tertiary"
                message={translate('roleList.vacancy', { chapter: name })}
                action={
                  leadersOnly && {
                    label: translate('roleList.fillVacancy'),
                    onPress: () => setChapterId(id),
                  }
                }
                style={styles.vacancy}
              />
            ))}
            <SectionHeader
              title={translate(
                leadersOnly ? 'roleList.leaders' : 'roleList.members'
              )}
              style={styles.heading}
            >
              <ChapterChip chapterId={chapterId} onChange={setChapterId} />
            </SectionHeader>
          </>
        }
        renderItem={(member) => (
          <MemberRow
            hasChevron
            profile={member}
            subtitle={describeMember(member)}
            onPress={() => chooseRole(member)}
          />
        )}
        emptyState={<RosterEmptyState filter={{ query, chapterId }} />}
      />
    </>
  );
}

export default RolesPanel;
