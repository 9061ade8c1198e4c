import {
  AD_CATEGORIES,
  AD_CATEGORY_IDS,
  adCategoryOf,
} from '@village/contract/classifieds/categories';
import type {Classified} from '@village/contract/classifieds/classified';
import {classifiedSchema} from '@village/contract/classifieds/schemas';

import {FormScreen} from '../../common/forms/FormScreen';
import {useAdTexts} from '../../locales/classifieds';
import {useLanguage} from '../../locales/useLanguage';
import {NumberField} from '../../ui/fields/NumberField';
import {SelectField} from '../../ui/fields/SelectField';
import {ContactFields} from '../Posts/Form/ContactFields';
import {ContentFields} from '../Posts/Form/ContentFields';
import {optionsOf} from '../Posts/Form/optionsOf';
import {postValuesOf} from '../Posts/Form/postValues';
import {usePostForm} from '../Posts/Form/usePostForm';

export function AdForm({ad}: {ad?: Classified}) {
  const t = useAdTexts();
  const language = useLanguage();
  const values = {
    ...postValuesOf(ad),
    category: ad ? adCategoryOf(ad.category) : '',
    priceCents: ad?.priceCents ?? null,
  };
  const screen = usePostForm(
    {type: 'classified', post: ad, schema: classifiedSchema, values},
    t('newTitle'),
  );
  const {control} = screen.form;

  return (
    <FormScreen {...screen}>
      <ContentFields
        type="classified"
        control={control}
        examples={{
          title: t('titleExample'),
          description: t('descriptionExample'),
        }}
      />
      <SelectField
        control={control}
        name="category"
        label={t('category')}
        options={optionsOf(AD_CATEGORIES, AD_CATEGORY_IDS, language)}
      />
      <NumberField
        control={control}
        name="priceCents"
        optional
        label={t('price')}
        hint={t('priceHint')}
        unit="€"
        decimals={2}
        scale={100}
      />
      <ContactFields control={control} />
    </FormScreen>
  );
}
