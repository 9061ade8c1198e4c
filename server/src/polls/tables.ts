import type {Instant} from '@village/contract/api';
import type {Poll} from '@village/contract/polls/poll';

export interface PollRow extends Pick<
  Poll,
  'id' | 'village' | 'question' | 'opensAt' | 'closesAt' | 'createdBy'
> {
  /** A JSON array of `{id, label}`. */
  options: string;
  createdAt: Instant;
}

export interface VoteRow {
  id: string;
  village: string;
  pollId: string;
  /** Null once the voter's account is deleted; the vote still counts. */
  userId: string | null;
  optionId: string;
  createdAt: Instant;
}

declare module '../db/tables' {
  interface Tables {
    polls: PollRow;
    votes: VoteRow;
  }
}
