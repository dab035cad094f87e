import { useApplicantCount } from '../../api/applicants';
import ApplicantList from '../../components/Console/ApplicantList';
import SectionTabs from '../../components/Controls/SectionTabs';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

function ConsoleScreen({ navigation, route }) {
  const viewer = useViewer();
  const tabs = [
    {
      key: 'applicants',
      label: translate('applicants.title'),
      count: useApplicantCount(),
    },
  ];
  return (
    <ScreenFrame
      isHeaderRaised
      header={
        <>
          <ScreenHeader
            title={translate('console.title')}
            subtitle={viewer.chapter.name}
          />
          <SectionTabs
            tabs={tabs}
            selectedKey={route.params?.tab ?? 'applicants'}
            onSelect={(tab) => navigation.setParams({ tab })}
          />
        </>
      }
    >
      <ApplicantList />
    </ScreenFrame>
  );
}

export default ConsoleScreen;
