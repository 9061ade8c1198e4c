import {MAX_PUSH_BODY} from '@village/contract/notifications/notification';
import {PUSH_TARGET_TYPES} from '@village/contract/notifications/target';
import {useWatch} from 'react-hook-form';

import {FormScreen} from '../../../common/forms/FormScreen';
import {useApiForm} from '../../../common/forms/useApiForm';
import {useSlug} from '../../../common/useSlug';
import {usePushComposerTexts} from '../../../locales/pushComposer';
import {useGo} from '../../../navigation/useGo';
import {callApi} from '../../../services/api/callApi';
import {SelectField} from '../../../ui/fields/SelectField';
import {TextField} from '../../../ui/fields/TextField';
import {showToast} from '../../../ui/showToast';
import {TARGET_ICONS} from '../icons';
import {blankPush, pushFormSchema, toPush} from './pushForm';
import {SentPushes} from './SentPushes';
import {TargetField} from './TargetField';
import {useTopicOptions} from './useTopicOptions';

export function PushComposerScreen() {
  const t = usePushComposerTexts();
  const slug = useSlug();
  const go = useGo();
  const form = useApiForm({
    schema: pushFormSchema,
    defaultValues: blankPush(slug),
    toInput: toPush,
    draft: 'push',
    submit: (body, requestId) =>
      callApi('POST /villages/:slug/pushes', {
        params: {slug},
        body: {...body, requestId},
      }),
    onDone({devices}) {
      showToast(t('sent', {count: devices}), {tone: 'success'});
      go.back();
    },
  });
  const {control} = form;
  const targetType = useWatch({control, name: 'targetType'});

  return (
    <FormScreen
      form={form}
      title={t('screen')}
      submitLabel={t('send')}
      after={<SentPushes />}>
      <SelectField
        control={control}
        name="topic"
        label={t('topic')}
        hint={t('topicHint')}
        options={useTopicOptions()}
        searchable
      />
      <TextField control={control} name="title" label={t('title')} />
      <TextField
        control={control}
        name="body"
        label={t('body')}
        maxLength={MAX_PUSH_BODY}
        multiline
      />
      <SelectField
        control={control}
        name="targetType"
        label={t('targetType')}
        noneLabel={t('nothing')}
        options={PUSH_TARGET_TYPES.map(type => ({
          value: type,
          label: t(type),
          icon: TARGET_ICONS[type],
        }))}
      />
      {targetType && <TargetField control={control} type={targetType} />}
    </FormScreen>
  );
}
