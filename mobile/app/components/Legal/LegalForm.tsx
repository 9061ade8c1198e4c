import {MAX_LEGAL_LENGTH, type LegalPage} from '@village/contract/legal/page';
import {legalTextSchema} from '@village/contract/legal/schemas';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useLegalTexts} from '../../locales/legal';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {useWrite} from '../../services/api/useWrite';
import {Button} from '../../ui/Button';
import {TextField} from '../../ui/fields/TextField';
import {showToast} from '../../ui/showToast';
import {useConfirm} from '../../ui/useConfirm';

interface Props {
  stored: LegalPage;
  title: string;
}

export function LegalForm({stored, title}: Props) {
  const t = useLegalTexts();
  const go = useGo();
  const confirm = useConfirm();
  const params = {slug: stored.village, page: stored.page};

  function onDone() {
    showToast(t('saved'), {tone: 'success'});
    go.back();
  }

  const reset = useWrite('DELETE /villages/:slug/legal/:page', {onDone});
  const form = useApiForm({
    schema: legalTextSchema,
    values: stored.text,
    submit: body => callApi('PUT /villages/:slug/legal/:page', {params, body}),
    onDone,
  });
  const field = {
    control: form.control,
    multiline: true,
    tall: true,
    maxLength: MAX_LEGAL_LENGTH,
  };

  async function askToReset() {
    if (
      await confirm({
        title: t('resetQuestion'),
        confirmLabel: t('resetConfirm'),
        destructive: true,
      })
    ) {
      await reset.send({params});
    }
  }

  return (
    <FormScreen
      form={form}
      title={title}
      after={
        stored.editedAt && (
          <Button
            variant="text"
            label={t('reset')}
            disabled={reset.disabled}
            onPress={askToReset}
          />
        )
      }>
      <TextField
        {...field}
        name="fr"
        label={t('french')}
        hint={t('formatHint')}
      />
      <TextField
        {...field}
        name="en"
        optional
        label={t('english')}
        hint={t('englishHint')}
      />
    </FormScreen>
  );
}
