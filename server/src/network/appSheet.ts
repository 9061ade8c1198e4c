import type {FileReply} from '../http/replies';
import {INK, MARGIN, drawQrCode, printSheet, printable} from '../print/sheet';
import type {VillageRow} from '../villages/tables';

const QR_SIDE = 260;

const USES = [
  'Les commerces ouverts et leurs horaires',
  'Les associations et l’agenda',
  'Les animaux et objets perdus ou trouvés',
  'Les alertes de la mairie et les numéros utiles',
];

/** The sheet that a town hall pins up. It is in French, whoever prints it. */
export function printAppSheet(
  village: VillageRow,
  link: string,
): Promise<FileReply> {
  return printSheet(`application-${village.slug}`, async sheet => {
    const {width: pageWidth} = sheet.page;
    const centred = {width: pageWidth - 2 * MARGIN, align: 'center'} as const;
    const name = printable(village.name);

    sheet.rect(0, 0, pageWidth, 190).fill(INK.accent);
    sheet.font('bold').fontSize(100);
    const nameSize = Math.max(
      20,
      Math.min(54, (98 * centred.width) / sheet.widthOfString(name)),
    );
    sheet
      .fillColor(INK.title)
      .fontSize(nameSize)
      .text(name, MARGIN, 100 - nameSize, {
        ...centred,
        height: 80,
        ellipsis: true,
      });
    sheet
      .font('regular')
      .fontSize(24)
      .text('a son application', MARGIN, 126, centred);

    sheet.fontSize(19);
    USES.forEach((use, line) =>
      sheet.text(use, MARGIN, 226 + line * 32, centred),
    );

    await drawQrCode(sheet, link, (pageWidth - QR_SIDE) / 2, 384, QR_SIDE);

    sheet.fillColor(INK.title).font('bold').fontSize(19);
    sheet.text(
      'Visez ce code avec l’appareil photo du téléphone',
      MARGIN,
      672,
      centred,
    );
    sheet
      .fillColor(INK.strong)
      .fontSize(16)
      .text(link, MARGIN, 706, {...centred, height: 44});
    sheet.fillColor(INK.body).font('regular').fontSize(15);
    sheet.text(
      'Gratuit, sans publicité, et à consulter sans compte.',
      MARGIN,
      760,
      centred,
    );
  });
}
