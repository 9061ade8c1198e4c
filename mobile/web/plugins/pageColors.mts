import type {Plugin} from 'vite';

import {colors} from '../../app/styles/theme';

/** Hands the theme's colours to the page's style sheet and the browser's bar. */
export function pageColors(): Plugin {
  const variables = Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
  return {
    name: 'page-colors',
    transformIndexHtml: () => [
      {tag: 'style', children: `:root{${variables}}`, injectTo: 'head'},
      {
        tag: 'meta',
        attrs: {name: 'theme-color', content: colors.ground},
        injectTo: 'head',
      },
    ],
  };
}
