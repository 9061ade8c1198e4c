import jsQR from 'jsqr';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Renders a PDF's first page as a printer would, then reads its words and scans its QR code. */
export async function readSheet(bytes) {
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({scale: 1.5});
  const {canvas, context} = pdf.canvasFactory.create(
    viewport.width,
    viewport.height,
  );
  await page.render({canvasContext: context, viewport}).promise;
  const {data, width, height} = context.getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  const {items} = await page.getTextContent();
  return {
    pages: pdf.numPages,
    size: page.view.slice(2).map(Math.round),
    text: items.map(item => item.str).join(' '),
    link: jsQR(data, width, height)?.data,
  };
}
