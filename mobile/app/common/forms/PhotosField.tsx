import {useRef} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {useFormTexts} from '../../locales/forms';
import {FieldFrame} from '../../ui/fields/FieldFrame';
import type {FieldProps} from '../../ui/fields/useField';
import {PhotoInput} from './PhotoInput';

/** Holds the URLs of up to `max` photos, which upload as soon as they are chosen. */
export function PhotosField<Values extends FieldValues>({
  control,
  name,
  max,
  ...frame
}: FieldProps<Values> & {max: number}) {
  const t = useFormTexts();
  const {field, fieldState} = useController({control, name});
  // Two uploads may end between one render and the next.
  const urls = useRef<string[]>([]);
  urls.current = field.value ?? [];

  function change(next: string[]) {
    urls.current = next;
    field.onChange(next);
  }

  return (
    <FieldFrame
      hint={t('photoLimit', {max})}
      {...frame}
      error={fieldState.error?.message}>
      <PhotoInput
        control={control}
        urls={urls.current}
        max={max}
        onAdd={url => change([...new Set([...urls.current, url])])}
        onRemove={url => change(urls.current.filter(other => other !== url))}
      />
    </FieldFrame>
  );
}
