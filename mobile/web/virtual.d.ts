/** Made by `plugins/iconFont`. */
declare module 'virtual:icon-font' {
  export const fontUrl: string;
  export const glyphs: Record<string, string>;
}
