import type {Session} from '@village/contract/accounts/user';

import type {TestApi} from '../e2e/support/api';
import {Actor} from './Actor';
import type {PersonId} from './data/people';
import {HOME, type Slug} from './data/villages';

function known<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The demo has nothing named “${key}”.`);
  }
  return value;
}

/** What the demo has made so far, which its data files refer to by name. */
export class Stage {
  private readonly sessions = new Map<string, Session>();
  private readonly ids = new Map<string, string>();

  constructor(readonly api: TestApi) {}

  enter(who: PersonId | Slug, session: Session): void {
    this.sessions.set(who, session);
  }

  /** A village's slug stands for its operator. */
  sessionOf(who: PersonId | Slug): Session {
    return known(this.sessions, who);
  }

  as(person: PersonId, slug: Slug = HOME): Actor {
    return new Actor(this.api, this.sessionOf(person), slug);
  }

  townHall(slug: Slug = HOME): Actor {
    return new Actor(this.api, this.sessionOf(slug), slug);
  }

  remember(name: string, record: {id: string}): void {
    this.ids.set(name, record.id);
  }

  /** The id of an entry, by its name, or of a post, by its title. */
  idOf(name: string): string {
    return known(this.ids, name);
  }
}
