import { useConvention } from '../../api/conventions';
import AgendaColumns from '../../components/Convention/AgendaColumns';
import AgendaTimeline from '../../components/Convention/AgendaTimeline';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { groupAgendaByDay } from '../../utils/convention';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';

const COLUMNS_MAX_WIDTH = 1120;

function AgendaScreen({ route }) {
  const query = useConvention(route.params);
  const title = translate('convention.agenda');
  const isWide = useWideLayout();

  function renderScreen(convention) {
    const days = groupAgendaByDay(convention.agenda);
    const hasColumns = isWide && days.length > 1;
    return (
      <ScreenFrame
        background={hasColumns ? 'background' : 'surface'}
        maxWidth={hasColumns ? COLUMNS_MAX_WIDTH : undefined}
        offlineMessage={translate('convention.offline')}
        header={<ScreenHeader title={title} subtitle={convention.title} />}
      >
        <ScrollContent onRefresh={query.refetch}>
          {hasColumns ? (
            <AgendaColumns days={days} />
          ) : (
            <AgendaTimeline agenda={convention.agenda} />
          )}
        </ScrollContent>
      </ScreenFrame>
    );
  }

  return (
    <ConventionLoader query={query} title={title}>
      {renderScreen}
    </ConventionLoader>
  );
}

export default AgendaScreen;
