import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoster, useRosterSummary } from '../../api/roster';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useBackPress } from '../../navigation/useBackPress';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import PillButton from '../Controls/PillButton';
import SearchField from '../Controls/SearchField';
import SectionHeader from '../Display/SectionHeader';
import PagedList from '../Screens/PagedList';
import ScreenFooter from '../Screens/ScreenFooter';
import RosterEmptyState from './RosterEmptyState';
import RosterFilters from './RosterFilters';
import RosterMenuButton from './RosterMenuButton';
import RosterRow from './RosterRow';
import { chooseStanding } from './standingDialogs';
import { useRosterSelection } from './useRosterSelection';

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  fill: { flex: 1 },
  heading: { paddingLeft: SCREEN_MARGIN, paddingRight: 4 },
  mainButton: { flex: 2 },
});

function getSelectionAction(selection) {
  if (!selection.isActive) {
    return { label: translate('roster.select'), onPress: selection.selectNone };
  }
  return selection.isAll
    ? { label: translate('roster.selectNone'), onPress: selection.selectNone }
    : { label: translate('roster.selectAll'), onPress: selection.selectAll };
}

/** The roster of `chapterId`, or without it of every chapter that the viewer leads. */
function RosterPanel({ chapterId, initialChapterId }) {
  const canChooseChapter = isStateOfficer(useViewer()) && !chapterId;
  const [searchText, setSearchText] = useState('');
  const [choices, setChoices] = useState({ chapterId: initialChapterId });
  const filter = {
    ...choices,
    chapterId: chapterId ?? choices.chapterId,
    query: useDebouncedValue(searchText.trim()) || undefined,
  };
  const roster = useRoster(filter);
  const summaryQuery = useRosterSummary(filter);
  const summary = summaryQuery.data;
  const selection = useRosterSelection(filter, summary?.manageable ?? 0);
  useBackPress(selection.endSelection, selection.isActive);

  function setSelectedStanding() {
    chooseStanding({
      subject: translate('roster.memberCount', { count: selection.count }),
      selection: selection.requestFields,
      onDone: selection.endSelection,
    });
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={translate('roster.search')}
          style={styles.fill}
        />
        <RosterMenuButton filter={filter} />
      </View>
      <PagedList
        query={roster}
        onRefresh={() =>
          Promise.all([roster.refetch(), summaryQuery.refetch()])
        }
        header={
          <>
            <RosterFilters
              filter={filter}
              canChooseChapter={canChooseChapter}
              onChange={(changes) => setChoices({ ...choices, ...changes })}
            />
            {summary?.total > 0 && (
              <SectionHeader
                title={translate('roster.memberCount', {
                  count: summary.total,
                })}
                style={styles.heading}
              >
                {summary.manageable > 0 && (
                  <PillButton
                    isSmall
                    tone="link"
                    {...getSelectionAction(selection)}
                  />
                )}
              </SectionHeader>
            )}
          </>
        }
        renderItem={(member) => (
          <RosterRow
            member={member}
            showsChapter={canChooseChapter && !filter.chapterId}
            isSelected={selection.isSelected(member)}
            onToggle={
              selection.isActive && (() => selection.toggleMember(member.id))
            }
          />
        )}
        emptyState={<RosterEmptyState filter={filter} />}
      />
      {selection.isActive && (
        <ScreenFooter hasBorder>
          <PillButton
            tone="neutral"
            label={translate('common.cancel')}
            onPress={selection.endSelection}
            style={styles.fill}
          />
          <PillButton
            label={translate('roster.setStandingCount', {
              count: selection.count,
            })}
            disabled={selection.count <= 0 || summaryQuery.isPlaceholderData}
            onPress={setSelectedStanding}
            style={styles.mainButton}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export default RosterPanel;
