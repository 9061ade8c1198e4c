import {
  AD_CATEGORIES,
  adCategoryOf,
} from '@village/contract/classifieds/categories';
import type {Classified} from '@village/contract/classifieds/classified';

import {formatPrice} from '../../common/format';
import {useAdTexts} from '../../locales/classifieds';
import {useLanguage} from '../../locales/useLanguage';

export function useAdLabels({category, priceCents}: Classified) {
  const t = useAdTexts();
  const language = useLanguage();
  const priceOf = (cents: number) =>
    cents === 0 ? t('free') : formatPrice(cents, language);
  return {
    category: AD_CATEGORIES[adCategoryOf(category)].label[language],
    price: priceCents === null ? null : priceOf(priceCents),
  };
}
