import { useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useChapters } from '../../api/federation';
import { refreshQueries } from '../../api/queryClient';
import AccountRow from '../../components/Catalog/AccountRow';
import CatalogSection from '../../components/Catalog/CatalogSection';
import { useCatalog } from '../../components/Catalog/useCatalog';
import IconAction from '../../components/Controls/IconAction';
import ListRow from '../../components/Lists/ListRow';
import RowGroup from '../../components/Lists/RowGroup';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import {
  CATALOG_SECTIONS,
  ROW_GROUPS,
  SECTION_ENTRY_COUNT,
} from '../../constants/catalog';
import { CARD_GAP } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';

const WIDE_MAX_WIDTH = 960;

const styles = StyleSheet.create({
  columns: { gap: CARD_GAP },
  wideColumns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { gap: CARD_GAP },
  wideSections: { flex: 3 },
  wideRowGroups: { flex: 2 },
});

function describeReviewCount(entries) {
  const count = entries.reduce((total, entry) => total + entry.count, 0);
  return count > 0 ? translate('catalog.reviewCount', { count }) : '';
}

function renderRowGroup(entries) {
  return (
    <RowGroup key={entries[0].key}>
      {entries.map(({ key, icon, label, count, onPress }) => (
        <ListRow
          key={key}
          hasChevron
          icon={icon}
          title={label}
          badgeCount={count}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}

function MoreScreen() {
  const viewer = useViewer();
  const isWide = useWideLayout();
  const chapters = useChapters().data?.items;
  const listEntries = useCatalog();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const sections = CATALOG_SECTIONS.map((section) => ({
    ...section,
    entries: listEntries(section.entryKeys).slice(0, SECTION_ENTRY_COUNT),
  })).filter(({ entries }) => entries.length > 0);
  const rowGroups = ROW_GROUPS.map(listEntries).filter(
    (entries) => entries.length > 0
  );
  const detailsBySection = {
    chapter: viewer.chapter.name,
    statewide: chapters
      ? translate('catalog.chapterCount', { count: chapters.length })
      : '',
  };

  return (
    <ScreenFrame
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
      header={
        <ScreenHeader isTab title={translate('tabs.More')}>
          <IconAction
            icon="cog-outline"
            label={translate('account.settings')}
            onPress={() => openScreen('Settings')}
          />
        </ScreenHeader>
      }
    >
      <ScrollContent
        ref={scrollRef}
        onRefresh={() => refreshQueries({ type: 'active' })}
      >
        <AccountRow />
        <View style={[styles.columns, isWide && styles.wideColumns]}>
          <View style={[styles.column, isWide && styles.wideSections]}>
            {sections.map(({ key, tone, entries, screenName, params }) => (
              <CatalogSection
                key={key}
                title={translate(`catalog.sections.${key}`)}
                detail={detailsBySection[key] ?? describeReviewCount(entries)}
                tone={tone}
                entries={entries}
                onPress={() => openScreen(screenName, params)}
              />
            ))}
          </View>
          <View style={[styles.column, isWide && styles.wideRowGroups]}>
            {rowGroups.map(renderRowGroup)}
          </View>
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

export default MoreScreen;
