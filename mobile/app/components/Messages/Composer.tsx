import {messageSchema} from '@village/contract/messages/schemas';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {useApiForm} from '../../common/forms/useApiForm';
import {useIsOffline} from '../../common/useIsOffline';
import {useMessageTexts} from '../../locales/messages';
import {callApi} from '../../services/api/callApi';
import {layout} from '../../styles/layout';
import {sizes, space} from '../../styles/theme';
import {BareInput} from '../../ui/BareInput';
import {IconButton} from '../../ui/IconButton';
import {searchBox} from '../../ui/searchBox';
import {Text} from '../../ui/Text';

export function Composer({conversationId: id}: {conversationId: string}) {
  const t = useMessageTexts();
  const isOffline = useIsOffline();
  const form = useApiForm({
    schema: messageSchema,
    defaultValues: {body: ''},
    draft: `message/${id}`,
    async submit({body}, requestId): Promise<string> {
      const typed = form.getValues('body');
      await callApi('POST /me/conversations/:id/messages', {
        params: {id},
        body: {body, requestId},
      });
      return typed;
    },
    onDone(typed): void {
      // What was typed while it was on its way stays.
      form.reset(
        {body: form.getValues('body').replace(typed, '')},
        {keepDefaultValues: true},
      );
    },
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'body',
  });
  const isBlank = field.value.trim() === '';

  return (
    <>
      {fieldState.error && !isBlank && (
        <Text role="alert" variant="secondary" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      <View style={layout.row}>
        <View style={[searchBox, layout.fill]}>
          <BareInput
            multiline
            ref={field.ref}
            aria-label={t('field')}
            placeholder={t('field')}
            value={field.value}
            onChangeText={field.onChange}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          variant="filled"
          label={t('send')}
          disabled={isBlank || isOffline || form.isSending}
          onPress={form.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {maxHeight: 3 * sizes.target, paddingRight: space.md},
});
