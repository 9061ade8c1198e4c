import type {Instant} from '@village/contract/api';

interface VillageFile {
  id: string;
  village: string;
  createdAt: Instant;
  fileName: string;
}

declare module '../db/tables' {
  interface Tables {
    /** `content` is a `Table` as JSON. */
    importDrafts: VillageFile & {content: string};
    /** A village's last import only. `journal` lists its `Trace`s as JSON. */
    imports: VillageFile & {created: number; updated: number; journal: string};
    /** `memory` is a `Memory` as JSON. The row stays when its entry is purged. */
    importMemories: {id: string; village: string; memory: string};
  }
}
