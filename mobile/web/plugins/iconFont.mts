import {readFileSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const MODULE = 'virtual:icon-font';
const PACKAGE = '@react-native-vector-icons/material-design-icons';
const QUOTED_NAME = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

const {resolve} = createRequire(import.meta.url);
const readFromPackage = (path: string) =>
  readFileSync(resolve(`${PACKAGE}/${path}`));

function quotedNames(folder: string): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(
      path => readFileSync(join(folder, path), 'utf8').match(QUOTED_NAME) ?? [],
    );
}

/** Cuts the icon font and its glyph map down to the names quoted in the given folders. */
export function iconFont(folders: string[]): Plugin {
  return {
    name: 'icon-font',
    resolveId: {
      filter: {id: /^virtual:icon-font$/},
      handler: () => `\0${MODULE}`,
    },
    load: {
      filter: {id: /virtual:icon-font$/},
      async handler() {
        const used = new Set(folders.flatMap(quotedNames));
        const codePoints: Record<string, number> = JSON.parse(
          readFromPackage('glyphmaps/MaterialDesignIcons.json').toString(),
        );
        const glyphs = Object.fromEntries(
          Object.entries(codePoints)
            .filter(([name]) => used.has(name))
            .map(([name, code]) => [name, String.fromCodePoint(code)]),
        );
        const font = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source: await subsetFont(
            readFromPackage('fonts/MaterialDesignIcons.ttf'),
            Object.values(glyphs).join(''),
            {targetFormat: 'woff2', noLayoutClosure: true},
          ),
        });
        return `export const glyphs = ${JSON.stringify(glyphs)};
          export const fontUrl = import.meta.ROLLUP_FILE_URL_${font};`;
      },
    },
  };
}
