import type {PublicationType} from '@village/contract/publications/publication';

import type {Caller} from '../accounts/caller';
import type {Db} from '../db/tables';
import {writeVillage} from '../db/write';
import type {VillageRecord} from '../villages/lookup';
import type {Writing} from './writing';

/** Gives the routes of one type their way to open a write. */
export function writerOf(db: Db, type: PublicationType) {
  return <Result>(
    {village, caller}: {village: VillageRecord; caller: Caller},
    work: (writing: Writing) => Promise<Result>,
  ) =>
    writeVillage(db, village.slug, trx => work({trx, type, village, caller}));
}
