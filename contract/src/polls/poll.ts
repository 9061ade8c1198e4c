import type {Instant, Page, PageQuery} from '../api';

export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 6;

export interface PollInput {
  question: string;
  options: {label: string}[];
  opensAt: Instant;
  closesAt: Instant;
}

export interface PollOption {
  id: string;
  label: string;
  /** Withheld, as is `percent`, until the reader has voted or the poll has closed. */
  votes?: number;
  percent?: number;
}

export interface Poll extends PollInput {
  id: string;
  village: string;
  options: PollOption[];
  createdBy: string | null;
  totalVotes?: number;
  myOptionId: string | null;
  /** For the operator: someone has voted, so the options can no longer change. */
  locked?: boolean;
}

export type PollPhase = 'upcoming' | 'open' | 'closed';

export function phaseAt(
  {opensAt, closesAt}: Pick<Poll, 'opensAt' | 'closesAt'>,
  now: number,
): PollPhase {
  if (now < Date.parse(opensAt)) {
    return 'upcoming';
  }
  return now < Date.parse(closesAt) ? 'open' : 'closed';
}

export function percentOf(votes: number, total: number): number {
  return total === 0 ? 0 : Math.round((votes * 100) / total);
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/polls': {query: PageQuery; reply: Page<Poll>};
    'POST /villages/:slug/polls': {body: PollInput; reply: Poll};
    'GET /villages/:slug/polls/:id': {reply: Poll};
    'PATCH /villages/:slug/polls/:id': {body: Partial<PollInput>; reply: Poll};
    'DELETE /villages/:slug/polls/:id': {reply: void};
    'POST /villages/:slug/polls/:id/votes': {
      body: {optionId: string};
      reply: Poll;
    };
  }
}
