import {fileField, multipart} from './requests';

const DEPTH = 20_000;
const json = text => ({
  body: text,
  headers: {'content-type': 'application/json'},
});

/** Bodies that no route can read. */
export const UNREADABLE_BODIES = {
  'broken JSON': json('{"title":'),
  'a NUL character': json('{"title":"a\\u0000"}'),
  'a prototype': json('{"__proto__":{"title":"abc"}}'),
  'a megabyte': json(JSON.stringify({title: 'x'.repeat(2 ** 20)})),
  XML: {body: '<a/>', headers: {'content-type': 'application/xml'}},
  'a broken content type': {body: '{}', headers: {'content-type': ';;='}},
};

/** Bodies that parse, but are no object. */
export const SHAPELESS_BODIES = {
  'an array': json('[]'),
  'a number': json('1'),
  'a text': json('"text"'),
  'nested arrays': json('['.repeat(DEPTH) + ']'.repeat(DEPTH)),
};

/** JSON texts that suit no field. */
export const WRONG_VALUES = {
  'nested arrays': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  'a long text': JSON.stringify('x'.repeat(100_000)),
  'a long list': JSON.stringify(Array(100_000).fill(1)),
};

const ODD_TEXTS = [
  '',
  'constructor',
  '\ud800 lone',
  '%_\\\'"',
  '1900-01-01',
  '2999-12-31',
  '1000-01-01T00:00:00+23:59',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
];
const ODD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308];

/** JSON texts that a field may take or refuse, but must survive. */
export const ODD_VALUES = [
  ...[...ODD_TEXTS, ...ODD_NUMBERS, null, true, [null], {}].map(value =>
    JSON.stringify(value),
  ),
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
];

export const WRONG_QUERY_VALUES = {
  'given twice': ['a', 'b'],
  'a long text': 'x'.repeat(5000),
  'a NUL character': 'a\0',
};

const cursorAt = position => Buffer.from(position).toString('base64url');
export const ODD_QUERY_VALUES = [
  ...ODD_TEXTS,
  ...ODD_NUMBERS,
  ...['\n', 'a\nb', 'a\0\nb'].map(cursorAt),
];

export const UNREADABLE_PARAMS = ['%E0%A4%A', 'a%00', 'x'.repeat(5000)];
export const UNKNOWN_PARAMS = ['constructor', '__proto__', '%27%22%25', '-1'];

export const BAD_TOKENS = ['Bearer', 'Bearer a.b.c', 'x'.repeat(8000)];
export const ODD_HEADERS = Object.fromEntries(
  [
    'accept',
    'accept-encoding',
    'accept-language',
    'if-none-match',
    'range',
    'x-device-token',
    'x-forwarded-for',
    'x-forwarded-host',
    'x-forwarded-proto',
  ].map(name => [name, 'é;q=[,"'.repeat(200)]),
);

/** The path to each field of a body: those of its schema, and those nested in a valid one. */
export function fieldPaths(schema, body) {
  const within = (value, path) =>
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, child]) => [
          [...path, key],
          ...within(child, [...path, key]),
        ])
      : [];
  const own = Object.keys(schema.describe().keys).map(key => [key]);
  return [...own, ...within(body, []).filter(path => path.length > 1)];
}

/** The body with one field replaced by a JSON text, which may be too deep to stringify. */
export function withField(body, path, text) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] =
    '<here>';
  return json(JSON.stringify(copy).replace('"<here>"', () => text));
}

export async function badUploads(file) {
  const whole = await multipart([fileField(file)]);
  const fields = Array.from({length: 2000}, (_, index) => [`f${index}`, 'x']);
  return {
    JSON: json('{"file":"x"}'),
    'no file': await multipart([['file', 'text']]),
    'an empty file': await multipart([fileField('')]),
    'bytes of no format': await multipart([fileField(Buffer.alloc(5000, 1))]),
    'too many fields': await multipart([...fields, fileField(file)]),
    '52 MB': await multipart([fileField(Buffer.alloc(52 * 2 ** 20))]),
    'no boundary': {...whole, headers: {'content-type': 'multipart/form-data'}},
    'cut in its headers': {...whole, body: whole.body.subarray(0, 70)},
    'cut in its file': {...whole, body: whole.body.subarray(0, -60)},
  };
}
