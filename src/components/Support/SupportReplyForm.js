import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { zSupportReplyCreate } from '../../api/schemas.gen';
import { useCreateSupportReply } from '../../api/support';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import FormError from '../Forms/FormError';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { useDiscardGuard } from '../Forms/useDiscardGuard';

const styles = StyleSheet.create({
  form: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  input: { minHeight: 52, maxHeight: 140 },
  button: { marginTop: 10 },
});

/** The footer in which the opener or a state officer replies. `onSent` receives the new reply. */
function SupportReplyForm({ ticketId, onSent }) {
  const creation = useCreateSupportReply(ticketId);
  const form = useApiForm({
    schema: zSupportReplyCreate,
    defaultValues: { text: '' },
    onSubmit: (values) => creation.mutateAsync(values).then(onSent),
  });
  const { reset, formState } = form;
  useDiscardGuard(form, true);

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      reset();
    }
  }, [formState.isSubmitSuccessful, reset]);

  return (
    <View style={styles.form}>
      <FormError form={form} />
      <View style={styles.row}>
        <TextField
          form={form}
          name="text"
          label={translate('support.reply')}
          lineCount={1}
          editable={!formState.isSubmitting}
          contentStyle={styles.input}
          style={styles.field}
        />
        <IconAction
          icon="arrow-up"
          label={translate('support.sendReply')}
          color="onPrimary"
          fill="primary"
          disabled={formState.isSubmitting}
          onPress={form.submit}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export default SupportReplyForm;
