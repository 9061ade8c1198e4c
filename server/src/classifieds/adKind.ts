import type {ClassifiedInput} from '@village/contract/classifieds/classified';
import {
  classifiedChangesSchema,
  classifiedQuerySchema,
  classifiedSchema,
} from '@village/contract/classifieds/schemas';
import {POST_RULES} from '@village/contract/posts/post';

import type {PostKind} from '../posts/kind';
import {isRunning} from '../posts/store';
import type {AdRow} from '../posts/tables';

const {quota} = POST_RULES.classified;

export const adKind: PostKind<AdRow, Partial<ClassifiedInput>> = {
  type: 'classified',
  noun: 'classified ad',
  schemas: {
    create: classifiedSchema,
    change: classifiedChangesSchema,
    query: classifiedQuerySchema,
  },
  quotaReached: {
    fr: `Vous avez déjà ${quota} petites annonces en cours. Supprimez-en une dans « Mes annonces ».`,
    en: `You already have ${quota} active ads. Delete one in “My posts”.`,
  },
  columnsOf: async (_writing, {category, priceCents}) => ({
    ...(category && {category}),
    priceCents,
  }),
  toPost(row, base) {
    const byTheClock = isRunning(row) ? 'active' : 'expired';
    return {
      ...base,
      type: 'classified',
      status: row.hidden ? 'hidden' : byTheClock,
      category: row.category,
      priceCents: row.priceCents,
    };
  },
};
