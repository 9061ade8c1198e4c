import {
  LISTED_REASONS,
  MAX_REASON_LENGTH,
  REASONS,
} from '@village/contract/moderation/reasons';
import {reasonSchema} from '@village/contract/moderation/schemas';
import {useState} from 'react';
import {View} from 'react-native';

import {useApiForm} from '../../common/forms/useApiForm';
import {WriteButton} from '../../common/WriteButton';
import {useModerationTexts} from '../../locales/moderation';
import {useLanguage} from '../../locales/useLanguage';
import {ChoiceRow} from '../../ui/ChoiceRow';
import {TextField} from '../../ui/fields/TextField';
import {Sheet} from '../../ui/Sheet';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';

interface Props {
  title: string;
  hint: string;
  submitLabel: string;
  confirmation: string;
  /** Names the draft that keeps the user's own words. */
  draft: string;
  submit(reason: string): Promise<unknown>;
  onClose(): void;
}

const CHOICES = [...LISTED_REASONS, 'other'] as const;

export function ReasonSheet({
  title,
  hint,
  submitLabel,
  confirmation,
  draft,
  submit,
  onClose,
}: Props) {
  const t = useModerationTexts();
  const language = useLanguage();
  const [chosen, setChosen] = useState<(typeof CHOICES)[number]>();
  const form = useApiForm({
    schema: reasonSchema,
    defaultValues: {reason: ''},
    draft,
    toInput: values => (chosen === 'other' ? values : {reason: chosen}),
    submit: ({reason}) => submit(reason),
    onDone() {
      onClose();
      showToast(confirmation, {tone: 'success'});
    },
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {chosen === 'other' && (
            <TextField
              control={form.control}
              name="reason"
              label={t('ownWords')}
              maxLength={MAX_REASON_LENGTH}
              autoFocus
            />
          )}
          <WriteButton
            label={submitLabel}
            disabled={!chosen}
            loading={form.isSending}
            onPress={form.send}
          />
        </>
      }>
      <Text variant="secondary">{hint}</Text>
      <View role="radiogroup" aria-label={t('reason')}>
        {CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            title={
              choice === 'other' ? t('otherReason') : REASONS[choice][language]
            }
            selected={choice === chosen}
            onPress={() => setChosen(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
