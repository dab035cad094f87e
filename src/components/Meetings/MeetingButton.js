import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLiveMeeting } from '../../api/meetings';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import JoinMeetingButton from './JoinMeetingButton';
import StartMeetingDialog from './StartMeetingDialog';

// Below this width, divided by the font scale, the label would crowd out the conversation's title.
const LABEL_MIN_WINDOW_WIDTH = 375;

/** A conversation's meeting control: Start meeting for those who may post, or Join while live. */
function MeetingButton({ channel }) {
  const meeting = useLiveMeeting(channel.id);
  const isWide = useWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const startProps = {
    icon: 'video-outline',
    label: translate('meetings.start'),
    onPress: () => setIsDialogOpen(true),
  };

  function renderButton() {
    if (meeting) {
      return <JoinMeetingButton meeting={meeting} icon="headphones" />;
    }
    if (channel.postingRestriction) {
      return null;
    }
    return width / fontScale < LABEL_MIN_WINDOW_WIDTH ? (
      <IconAction color="primary" {...startProps} />
    ) : (
      <PillButton isSmall tone={isWide ? 'primary' : 'tonal'} {...startProps} />
    );
  }

  return (
    <>
      {renderButton()}
      {isDialogOpen && (
        <StartMeetingDialog
          channel={channel}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export default MeetingButton;
