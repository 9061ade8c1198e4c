import type {Colour, Subject} from '@village/contract/lostfound/details';
import {isOtherThing} from './subject';
import type {Clause, Term} from './terms';

export interface ColourReading {
  main: Colour[];
  /** On part of the body or the object only. */
  patches: Colour[];
  /** Of the collar, case or key ring. */
  accessory: Colour[];
  eyes: Colour[];
  /** Which part has which colour: "paws:white". */
  marks: string[];
}

const REACH = 4;
const WORN_METAL: (Subject | null)[] = ['jewellery', 'watch', 'glasses'];

/** "white paws", "du blanc sous le cou", but not "noir aux yeux verts". */
function partAfter(clause: Clause, at: number): Term | undefined {
  const [next, second, third] = clause.slice(at + 1, at + 4);
  if (next?.english) {
    return next;
  }
  const followsSubject = clause[at - 1]?.subject !== undefined;
  return !followsSubject &&
    next?.cue === 'on' &&
    second?.part === 'body' &&
    !third?.colour
    ? second
    : undefined;
}

function partBefore(clause: Clause, at: number, subject: Subject | null) {
  for (const term of clause.slice(Math.max(0, at - REACH), at).reverse()) {
    const isStrap = subject === 'watch' && term.text === 'bracelet';
    if (isStrap) {
      return {...term, part: 'accessory' as const};
    }
    if ((term.part && !term.english) || isOtherThing(term, subject)) {
      return term.role === 'negated' ? undefined : term;
    }
    if (term.subject || term.cue === 'with') {
      break;
    }
  }
  return undefined;
}

/** Sorts the colours of a text by what they are the colour of. */
export function readColours(
  clauses: Clause[],
  subject: Subject | null,
): ColourReading {
  const reading: ColourReading = {
    main: [],
    patches: [],
    accessory: [],
    eyes: [],
    marks: [],
  };
  const add = <T>(list: T[], item: T) => list.includes(item) || list.push(item);

  for (const clause of clauses) {
    for (const [at, {colour, role, metal}] of clause.entries()) {
      if (!colour || role || (metal && !WORN_METAL.includes(subject))) {
        continue;
      }
      const holder = partAfter(clause, at) ?? partBefore(clause, at, subject);
      if (!holder) {
        add(reading.main, colour);
      } else if (holder.part === 'accessory' || holder.part === 'eyes') {
        add(reading[holder.part], colour);
      } else {
        add(reading.marks, `${holder.mark ?? holder.subject}:${colour}`);
        if (holder.part === 'body') {
          add(reading.patches, colour);
        }
      }
    }
  }
  return reading;
}
