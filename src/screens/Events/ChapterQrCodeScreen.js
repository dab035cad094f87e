import { useJoinLink } from '../../api/events';
import JoinPoster from '../../components/Events/JoinPoster';
import QrCodeSkeleton from '../../components/Screens/QrCodeSkeleton';
import RequestState, {
  hasUsableData,
} from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { FORM_MAX_WIDTH } from '../../constants/layout';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

/** The code to show at a table. `chapterId` defaults to the viewer's chapter. */
function ChapterQrCodeScreen({ route }) {
  const viewer = useViewer();
  const query = useJoinLink(route.params?.chapterId ?? viewer.chapterId);
  const isLoaded = hasUsableData(query);
  return (
    <ScreenFrame
      background={isLoaded ? 'brand' : 'background'}
      maxWidth={FORM_MAX_WIDTH}
      header={
        <ScreenHeader
          title={translate('events.qr.title')}
          color={isLoaded ? 'onBrand' : 'onSurface'}
        />
      }
    >
      <RequestState query={query} skeleton={<QrCodeSkeleton />}>
        {(link) => <JoinPoster link={link} />}
      </RequestState>
    </ScreenFrame>
  );
}

export default ChapterQrCodeScreen;
