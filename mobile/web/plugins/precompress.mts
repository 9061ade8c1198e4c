import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import type {Plugin} from 'vite';

/** Above this, brotli takes seconds more for a few percent. */
const BROTLI_QUALITY = 9;

const ENCODERS = {
  gz: (bytes: string | Uint8Array) => promisify(gzip)(bytes, {level: 9}),
  br: (bytes: string | Uint8Array) =>
    promisify(brotliCompress)(bytes, {
      params: {[constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY},
    }),
};

/** Writes `.gz` and `.br` beside each script and style sheet, for the server to send as they are. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({dir = ''}, bundle) {
      const writes = Object.values(bundle)
        .filter(file => /\.(js|css)$/.test(file.fileName))
        .flatMap(file =>
          Object.entries(ENCODERS).map(async ([extension, encode]) =>
            writeFile(
              join(dir, `${file.fileName}.${extension}`),
              await encode(file.type === 'chunk' ? file.code : file.source),
            ),
          ),
        );
      await Promise.all(writes);
    },
  };
}
