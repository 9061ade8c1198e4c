import {useWatch, type Control, type Path} from 'react-hook-form';

import {usePostTexts} from '../../../locales/posts';
import {ChoiceField} from '../../../ui/fields/ChoiceField';
import {TextField} from '../../../ui/fields/TextField';
import type {PostValues} from './postValues';

const MODES = ['message', 'phone'] as const;

export function ContactFields<Values extends PostValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const t = usePostTexts();
  const mode = {control, name: 'contactMode' as Path<Values>};
  const isByPhone = useWatch(mode) === 'phone';
  return (
    <>
      <ChoiceField
        {...mode}
        label={t('contact')}
        options={MODES.map(value => ({
          value,
          label: t(value),
          description: t(`${value}Hint`),
        }))}
      />
      {isByPhone && (
        <TextField
          control={control}
          name={'phone' as Path<Values>}
          kind="phone"
          label={t('phoneNumber')}
        />
      )}
    </>
  );
}
