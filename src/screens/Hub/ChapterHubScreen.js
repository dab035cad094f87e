import SectionTabs from '../../components/Controls/SectionTabs';
import ChapterSwitcher from '../../components/Hub/ChapterSwitcher';
import NewsSection from '../../components/Hub/NewsSection';
import NotesSection from '../../components/Hub/NotesSection';
import ResourcesSection from '../../components/Hub/ResourcesSection';
import { useChapterName } from '../../components/Hub/useChapterName';
import RosterPanel from '../../components/Roster/RosterPanel';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { useViewer } from '../../stores/session';
import { canLeadChapter, isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

const SECTIONS = [
  { key: 'news', Component: NewsSection },
  { key: 'notes', Component: NotesSection },
  { key: 'resources', Component: ResourcesSection },
  {
    key: 'roster',
    Component: RosterPanel,
    isForLeaders: true,
    background: 'surface',
  },
];

function ChapterHubScreen({ route, navigation }) {
  const viewer = useViewer();
  const { section: sectionKey, chapterId = viewer.chapterId } =
    route.params ?? {};
  const chapterName = useChapterName(chapterId);
  const canEdit = canLeadChapter(viewer, chapterId);
  const sections = SECTIONS.filter(
    ({ isForLeaders }) => canEdit || !isForLeaders
  );
  const section = sections.find(({ key }) => key === sectionKey) ?? sections[0];

  return (
    <ScreenFrame
      isHeaderRaised
      background={section.background}
      header={
        <>
          <ScreenHeader title={translate('hub.title')} subtitle={chapterName}>
            {isStateOfficer(viewer) && (
              <ChapterSwitcher
                chapterId={chapterId}
                onSelect={(id) => navigation.setParams({ chapterId: id })}
              />
            )}
          </ScreenHeader>
          <SectionTabs
            tabs={sections.map(({ key }) => ({
              key,
              label: translate(`catalog.entries.${key}`),
            }))}
            selectedKey={section.key}
            onSelect={(key) => navigation.setParams({ section: key })}
          />
        </>
      }
    >
      <section.Component
        key={chapterId}
        chapterId={chapterId}
        canEdit={canEdit}
      />
    </ScreenFrame>
  );
}

export default ChapterHubScreen;
