import {POST_RULES, type PostType} from '@village/contract/posts/post';
import type {Control, Path} from 'react-hook-form';

import {PhotosField} from '../../../common/forms/PhotosField';
import {usePostTexts} from '../../../locales/posts';
import {useUiTexts} from '../../../locales/ui';
import {TextField} from '../../../ui/fields/TextField';
import type {PostValues} from './postValues';

interface Props<Values extends PostValues> {
  type: PostType;
  control: Control<Values>;
  examples: {title: string; description: string};
  hints?: {description?: string; photos?: string};
}

export function ContentFields<Values extends PostValues>({
  type,
  control,
  examples,
  hints,
}: Props<Values>) {
  const t = usePostTexts();
  const ui = useUiTexts();
  const bind = (name: keyof PostValues) => ({
    control,
    name: name as Path<Values>,
  });
  return (
    <>
      <TextField
        {...bind('title')}
        label={t('title')}
        placeholder={examples.title}
        maxLength={80}
      />
      <TextField
        {...bind('description')}
        multiline
        label={t('description')}
        placeholder={examples.description}
        hint={hints?.description}
        maxLength={2000}
      />
      <PhotosField
        {...bind('photos')}
        {...(hints?.photos && {hint: hints.photos})}
        optional
        label={ui('photos')}
        max={POST_RULES[type].maxPhotos}
      />
    </>
  );
}
