import { View } from 'react-native';
import { useFederation } from '../../api/federation';
import SetupChecklist from '../../components/Administration/SetupChecklist';
import IconTile from '../../components/Display/IconTile';
import SectionHeader from '../../components/Display/SectionHeader';
import ListRow from '../../components/Lists/ListRow';
import RowGroup from '../../components/Lists/RowGroup';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';

const ICONS_BY_SCREEN_BY_SECTION = {
  federation: {
    FederationSettings: 'tune-variant',
    ChapterList: 'school-outline',
    ConventionList: 'ticket-outline',
    AuditLog: 'history',
  },
  community: {
    BrowseChannels: 'account-group-outline',
    ForumCategories: 'forum-outline',
    CustomEmoji: 'emoticon-outline',
  },
};

function renderSection([section, iconsByScreen]) {
  return (
    <View key={section}>
      <SectionHeader title={translate(`administration.sections.${section}`)} />
      <RowGroup>
        {Object.entries(iconsByScreen).map(([screen, icon]) => (
          <ListRow
            key={screen}
            hasChevron
            leading={<IconTile icon={icon} />}
            title={translate(`administration.links.${screen}.title`)}
            subtitle={translate(`administration.links.${screen}.hint`)}
            onPress={() => openScreen(screen)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** Links to everything that state officers configure. */
function AdministrationScreen() {
  const { data: federation } = useFederation();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('administration.title')}
          subtitle={federation?.name}
        />
      }
    >
      <ScrollContent>
        <SetupChecklist />
        {Object.entries(ICONS_BY_SCREEN_BY_SECTION).map(renderSection)}
      </ScrollContent>
    </ScreenFrame>
  );
}

export default AdministrationScreen;
