import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { zSupportReplyCreate } from '../../api/schemas.gen';
import {
  useCloseSupportTicket,
  useCreateSupportReply,
  useSupportReplies,
  useSupportTicket,
} from '../../api/support';
import AsyncButton from '../../components/Controls/AsyncButton';
import ResponseComposer from '../../components/Discussion/ResponseComposer';
import ListSkeleton from '../../components/Screens/ListSkeleton';
import PagedList from '../../components/Screens/PagedList';
import RequestState, {
  hasUsableData,
} from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import SupportMessage from '../../components/Support/SupportMessage';
import SupportTicketHeader from '../../components/Support/SupportTicketHeader';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import { useReducedMotion } from '../../utils/useReducedMotion';

const styles = StyleSheet.create({ closeButton: { marginRight: 8 } });

/** One ticket with its replies, for its opener and the state officers. */
function SupportTicketScreen({ route }) {
  const { ticketId } = route.params;
  const ticketQuery = useSupportTicket(ticketId);
  const replies = useSupportReplies(ticketId);
  const closing = useCloseSupportTicket(ticketId);
  const creation = useCreateSupportReply(ticketId);
  const hasTicket = hasUsableData(ticketQuery);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [sentReply, setSentReply] = useState(null);
  const listedReplyId = replies.items.find(
    ({ id }) => id === sentReply?.id
  )?.id;

  useEffect(() => {
    if (listedReplyId) {
      listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [listedReplyId, isMotionReduced]);

  async function closeTicket() {
    await closing.mutateAsync();
    showSnackbar(translate('support.closed'));
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={translate('support.ticket')}>
          {hasTicket && ticketQuery.data.status !== 'closed' && (
            <AsyncButton
              isSmall
              tone="tonal"
              icon="check"
              label={translate('support.close')}
              onPress={closeTicket}
              style={styles.closeButton}
            />
          )}
        </ScreenHeader>
      }
      footer={
        hasTicket && (
          <ResponseComposer
            placeholder={translate('support.reply')}
            sendLabel={translate('support.sendReply')}
            textSchema={zSupportReplyCreate.shape.text}
            onSend={(text) => creation.mutateAsync({ text }).then(setSentReply)}
          />
        )
      }
    >
      <RequestState query={ticketQuery}>
        {(ticket) => (
          <PagedList
            ref={listRef}
            isCards
            query={replies}
            onRefresh={() =>
              Promise.all([ticketQuery.refetch(), replies.refetch()])
            }
            header={<SupportTicketHeader ticket={ticket} />}
            skeleton={<ListSkeleton isCards count={1} />}
            renderItem={(reply) => <SupportMessage message={reply} />}
          />
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default SupportTicketScreen;
