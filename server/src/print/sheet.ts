import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';

import {FileReply, fileName} from '../http/replies';

export type Sheet = PDFKit.PDFDocument;

export const MARGIN = 48;
export const INK = {
  title: '#222222',
  body: '#555555',
  accent: '#FF7F50',
  strong: '#C2410C',
};

const fontFile = (weight: number) =>
  createRequire(import.meta.url).resolve(
    `@fontsource/inter/files/inter-latin-${weight}-normal.woff`,
  );

/** Drops what the font has no glyph for, such as emoji, which would print as boxes. */
export function printable(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[^\u0020-\u007e\u00a1-\u00ffŒœ‘’“”–—…€]/gu, letter =>
      letter.normalize('NFD').replace(/[^a-z]/gi, ''),
    )
    .trim();
}

/** Draws a QR code as vectors, so that it prints sharp at any size. */
export async function drawQrCode(
  sheet: Sheet,
  link: string,
  x: number,
  y: number,
  side: number,
): Promise<void> {
  const {default: QRCode} = await import('qrcode');
  const {modules} = QRCode.create(link, {errorCorrectionLevel: 'M'});
  const cell = side / modules.size;
  modules.data.forEach((isDark, index) => {
    if (isDark) {
      sheet.rect(
        x + (index % modules.size) * cell,
        y + Math.floor(index / modules.size) * cell,
        cell,
        cell,
      );
    }
  });
  sheet.fill('black');
}

/** One A4 page as a PDF, with the fonts `regular` and `bold`. */
export async function printSheet(
  name: string,
  draw: (sheet: Sheet) => Promise<void>,
): Promise<FileReply> {
  const {default: PDFDocument} = await import('pdfkit');
  const sheet = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    info: {Title: name},
  });
  sheet
    .registerFont('regular', fontFile(400))
    .registerFont('bold', fontFile(700));
  await draw(sheet);
  sheet.end();
  return new FileReply(
    'application/pdf',
    await buffer(sheet),
    fileName(`${name}.pdf`, 'inline'),
  );
}
