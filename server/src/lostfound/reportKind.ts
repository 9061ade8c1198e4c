import type {LostFoundInput} from '@village/contract/lostfound/report';
import {
  lostFoundChangesSchema,
  lostFoundQuerySchema,
  lostFoundSchema,
} from '@village/contract/lostfound/schemas';
import {POST_RULES} from '@village/contract/posts/post';

import type {PostKind} from '../posts/kind';
import type {ReportRow} from '../posts/tables';
import {announce, tellOfMatches} from './alerts';
import {reportColumns} from './columns';
import {toReport} from './rows';

const {quota} = POST_RULES.lostfound;

export const reportKind: PostKind<ReportRow, Partial<LostFoundInput>> = {
  type: 'lostfound',
  noun: 'lost/found report',
  schemas: {
    create: lostFoundSchema,
    change: lostFoundChangesSchema,
    query: lostFoundQuerySchema,
  },
  quotaReached: {
    fr: `Vous avez déjà ${quota} annonces Perdu / Trouvé en cours. Marquez-en une comme résolue dans « Mes annonces ».`,
    en: `You already have ${quota} open reports. Resolve one in “My posts”.`,
  },
  columnsOf: reportColumns,
  async afterSave(writing, report, isNew) {
    await tellOfMatches(writing, report);
    if (isNew) {
      await announce(writing, report);
    }
  },
  toPost: toReport,
};
