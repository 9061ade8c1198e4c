import type {Instant} from '@village/contract/api';
import type {Localised} from '@village/contract/language';

declare module '../db/tables' {
  interface Tables {
    legalPages: Localised & {village: string; page: string; editedAt: Instant};
  }
}
