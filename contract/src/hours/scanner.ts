/** Ends a reading: the text holds something that is not understood for certain. */
export class Unreadable extends Error {}

export function ensure(condition: unknown): asserts condition {
  if (!condition) {
    throw new Unreadable();
  }
}

/** A pattern that only matches where a scanner stands. */
export const sticky = (source: string) => new RegExp(source, 'y');

export class Scanner {
  private position = 0;

  constructor(private readonly text: string) {}

  get done(): boolean {
    return this.position >= this.text.length;
  }

  peek(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.position;
    return pattern.exec(this.text);
  }

  /** Moves past a match and the space after it. */
  take(pattern: RegExp): RegExpExecArray | null {
    const match = this.peek(pattern);
    if (match) {
      this.position += match[0].length;
      if (this.text[this.position] === ' ') {
        this.position++;
      }
    }
    return match;
  }

  expect(pattern: RegExp): RegExpExecArray {
    const match = this.take(pattern);
    ensure(match);
    return match;
  }
}
