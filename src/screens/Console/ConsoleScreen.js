import { useApplicantCount } from '../../api/applicants';
import { useReportCount } from '../../api/reports';
import { useOpenTicketCount } from '../../api/support';
import ApplicantList from '../../components/Console/ApplicantList';
import IconAction from '../../components/Controls/IconAction';
import SectionTabs from '../../components/Controls/SectionTabs';
import ReportQueue from '../../components/Moderation/ReportQueue';
import RolesPanel from '../../components/Roster/RolesPanel';
import RosterPanel from '../../components/Roster/RosterPanel';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import SupportQueue from '../../components/Support/SupportQueue';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

const TABS = [
  { key: 'applicants', Panel: ApplicantList },
  { key: 'roster', Panel: RosterPanel, background: 'surface' },
  { key: 'reports', Panel: ReportQueue },
  { key: 'support', Panel: SupportQueue, isForStateOfficers: true },
  {
    key: 'roles',
    Panel: RolesPanel,
    background: 'surface',
    isForStateOfficers: true,
  },
];

/** The leaders' tools. The parameter `chapterId` is the first chapter filter of Roster and Roles. */
function ConsoleScreen({ navigation, route }) {
  const viewer = useViewer();
  const isOfficer = isStateOfficer(viewer);
  const countsByTab = {
    applicants: useApplicantCount(),
    reports: useReportCount(),
    support: useOpenTicketCount(),
  };
  const { tab, chapterId } = route.params ?? {};
  const tabs = TABS.filter((one) => isOfficer || !one.isForStateOfficers);
  const { Panel, ...selectedTab } =
    tabs.find(({ key }) => key === tab) ?? tabs[0];

  return (
    <ScreenFrame
      isHeaderRaised
      background={selectedTab.background}
      header={
        <>
          <ScreenHeader
            title={translate('console.title')}
            subtitle={
              isOfficer ? translate('roster.allChapters') : viewer.chapter.name
            }
          >
            {isOfficer && (
              <IconAction
                icon="cog-outline"
                label={translate('administration.title')}
                onPress={() => navigation.navigate('Administration')}
              />
            )}
          </ScreenHeader>
          <SectionTabs
            tabs={tabs.map(({ key }) => ({
              key,
              label: translate(`console.tabs.${key}`),
              count: countsByTab[key],
            }))}
            selectedKey={selectedTab.key}
            onSelect={(key) =>
              navigation.setParams({ tab: key, chapterId: undefined })
            }
          />
        </>
      }
    >
      <Panel key={chapterId} initialChapterId={chapterId} />
    </ScreenFrame>
  );
}

export default ConsoleScreen;
