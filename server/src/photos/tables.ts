import type {Instant} from '@village/contract/api';

import type {Flag} from '../db/tables';

export interface PhotoRow {
  id: string;
  village: string;
  uploaderId: string | null;
  /** The record that shows it, such as `entry:<id>`. Null until a form is saved with it. */
  holder: string | null;
  /** Served through a signed link only. */
  concealed: Flag;
  thumb: Buffer;
  image: Buffer;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    photos: PhotoRow;
  }
}
