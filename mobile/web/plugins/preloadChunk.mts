import type {Plugin} from 'vite';

/** Has the page fetch a lazy chunk beside its first script, rather than once that has run. */
export function preloadChunk(name: string): Plugin {
  return {
    name: 'preload-chunk',
    transformIndexHtml: {
      order: 'post',
      handler: (_html, {bundle = {}}) =>
        Object.values(bundle)
          .filter(file => file.type === 'chunk' && file.name === name)
          .map(({fileName}) => ({
            tag: 'link',
            attrs: {rel: 'modulepreload', href: `/${fileName}`},
            injectTo: 'head',
          })),
    },
  };
}
