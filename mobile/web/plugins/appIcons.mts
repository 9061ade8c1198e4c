import sharp from 'sharp';
import type {Plugin} from 'vite';

const SIZES = {
  'favicon.png': 48,
  'apple-touch-icon.png': 180,
  'icon-192.png': 192,
  'icon-512.png': 512,
};

/** Draws the tab and home-screen icons from the phone app's own. */
export function appIcons(drawing: string): Plugin {
  return {
    name: 'app-icons',
    async generateBundle() {
      for (const [fileName, size] of Object.entries(SIZES)) {
        const source = await sharp(drawing).resize(size).png().toBuffer();
        this.emitFile({type: 'asset', fileName, source});
      }
    },
  };
}
