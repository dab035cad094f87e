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

const LINKS_BY_SECTION = {
  federation: [
    { screen: 'FederationSettings', icon: 'tune-variant' },
    { screen: 'ChapterList', icon: 'school-outline' },
    {
      screen: 'Console',
      params: { tab: 'roles' },
      icon: 'account-star-outline',
    },
    { screen: 'ConventionList', icon: 'ticket-outline' },
    { screen: 'AuditLog', icon: 'history' },
  ],
  community: [
    { screen: 'BrowseChannels', icon: 'account-group-outline' },
    { screen: 'ForumCategories', icon: 'forum-outline' },
    { screen: 'CustomEmoji', icon: 'emoticon-outline' },
  ],
};

function renderSection([section, links]) {
  return (
    <View key={section}>
      <SectionHeader title={translate(`administration.sections.${section}`)} />
      <RowGroup>
        {links.map(({ screen, params, icon }) => (
          <ListRow
            key={screen}
            hasChevron
            leading={<IconTile icon={icon} />}
            title={translate(`administration.links.${screen}.title`)}
            subtitle={translate(`administration.links.${screen}.hint`)}
            onPress={() => openScreen(screen, params)}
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
        {Object.entries(LINKS_BY_SECTION).map(renderSection)}
      </ScrollContent>
    </ScreenFrame>
  );
}

export default AdministrationScreen;
