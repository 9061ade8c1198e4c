import fc from 'fast-check';
import {expect, it} from 'vitest';

import {paragraphsOf} from './paragraphs';

it('reads back any page, whatever its line ends and blank lines', () => {
  const marks = {heading: '# ', bullet: '- ', plain: ''};
  const paragraph = fc.record({
    kind: fc.constantFrom('heading', 'bullet', 'plain'),
    text: fc.stringMatching(/^[a-zé<][a-z #<>-]*[a-z.]$/),
  });
  const separator = fc.constantFrom('\n', '\r\n', '\n\n', ' \n \n ');
  fc.assert(
    fc.property(fc.array(paragraph), separator, (paragraphs, between) => {
      const page = paragraphs
        .map(one => marks[one.kind] + one.text)
        .join(between);
      expect(paragraphsOf(page)).toEqual(paragraphs);
    }),
  );
});

it('leaves a negative number as it is', () => {
  expect(paragraphsOf('-5 °C')).toEqual([{kind: 'plain', text: '-5 °C'}]);
});
