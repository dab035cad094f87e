import { useFederation } from '../../api/federation';
import SurfaceCard from '../../components/Display/SurfaceCard';
import ThemedText from '../../components/Display/ThemedText';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { translate } from '../../utils/translation';

function CodeOfConductScreen() {
  const query = useFederation();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('codeOfConduct.title')}
          subtitle={query.data?.name}
        />
      }
    >
      <RequestState query={query}>
        {(federation) => (
          <ScrollContent onRefresh={query.refetch}>
            <SurfaceCard>
              <ThemedText selectable>{federation.codeOfConduct}</ThemedText>
            </SurfaceCard>
          </ScrollContent>
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default CodeOfConductScreen;
