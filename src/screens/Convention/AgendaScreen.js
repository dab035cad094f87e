import { useConvention } from '../../api/conventions';
import AgendaTimeline from '../../components/Convention/AgendaTimeline';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { translate } from '../../utils/translation';

function AgendaScreen({ route }) {
  const query = useConvention(route.params);
  const title = translate('convention.agenda');
  return (
    <ConventionLoader query={query} title={title}>
      {(convention) => (
        <ScreenFrame
          background="surface"
          offlineMessage={translate('convention.offline')}
          header={<ScreenHeader title={title} subtitle={convention.title} />}
        >
          <ScrollContent onRefresh={query.refetch}>
            <AgendaTimeline agenda={convention.agenda} />
          </ScrollContent>
        </ScreenFrame>
      )}
    </ConventionLoader>
  );
}

export default AgendaScreen;
