import { ThemeProvider } from 'react-native-paper';
import MeetingContent from '../../components/Meetings/MeetingContent';
import { DARK_THEME } from '../../utils/themes';

/** A channel's meeting, dark in both themes. Closing the screen only minimizes the call. */
function MeetingScreen({ route }) {
  const { channelId } = route.params;
  return (
    <ThemeProvider theme={DARK_THEME}>
      <MeetingContent key={channelId} channelId={channelId} />
    </ThemeProvider>
  );
}

export default MeetingScreen;
