import {dayToMs} from '@village/contract/time/days';
import {formatPhone} from '@village/contract/validation/phone';

import type {FileReply} from '../http/replies';
import type {ReportRow} from '../posts/tables';
import {
  INK,
  MARGIN,
  drawQrCode,
  printSheet,
  printable,
  type Sheet,
} from '../print/sheet';
import {HEADLINES} from './headlines';

export interface Poster {
  report: ReportRow;
  villageName: string;
  photo?: Buffer;
  link: string;
}

const BAND_HEIGHT = 104;
const FOOT_TOP = 644;
const QR_SIDE = 146;
const GAP = 14;

/** A story of few characters leaves room for a taller photo, or else for larger words. */
const BRIEF_LENGTH = 120;
const BRIEF = {photoHeight: 350, zoom: 2.2};
const LONG = {photoHeight: 290, zoom: 1.5};

const DAY = new Intl.DateTimeFormat('fr', {dateStyle: 'long', timeZone: 'UTC'});

const widthOf = (sheet: Sheet) => sheet.page.width - 2 * MARGIN;

/** Writes under the previous paragraph, cut short where it would meet the foot. */
function paragraph(sheet: Sheet, text: string, size: number, lines: number) {
  sheet.fontSize(size);
  const line = sheet.currentLineHeight(true);
  const height = Math.min(lines * line + 1, FOOT_TOP - 2 * GAP - sheet.y);
  if (height >= line) {
    sheet.text(printable(text), MARGIN, sheet.y, {
      width: widthOf(sheet),
      align: 'center',
      height,
      ellipsis: true,
    });
    sheet.y += size / 3;
  }
}

function drawStory(sheet: Sheet, {report, villageName, photo}: Poster): void {
  const width = widthOf(sheet);
  const headline = HEADLINES[report.category][report.kind].fr.toUpperCase();
  sheet.rect(0, 0, sheet.page.width, BAND_HEIGHT).fill(INK.accent);
  sheet.fillColor(INK.title).font('bold').fontSize(54);
  sheet.text(headline, MARGIN, 22, {width, align: 'center'});

  const {length} = report.title + report.place + report.description;
  const room = length <= BRIEF_LENGTH ? BRIEF : LONG;
  sheet.y = BAND_HEIGHT + (photo ? GAP : 4 * GAP);
  if (photo) {
    const top = sheet.y;
    sheet.image(photo, MARGIN, top, {
      fit: [width, room.photoHeight],
      align: 'center',
      valign: 'center',
    });
    sheet.y = top + room.photoHeight + GAP;
  }

  const zoom = photo ? 1 : room.zoom;
  const day = `Le ${DAY.format(dayToMs(report.occurredOn))}`;
  const where = [report.place, villageName].filter(Boolean).join(', ');
  paragraph(sheet, report.title, 28 * zoom, photo ? 2 : 4);
  paragraph(
    sheet.fillColor(INK.strong),
    `${day} – ${where}`,
    16 * zoom,
    photo ? 2 : 3,
  );
  sheet.fillColor(INK.title).font('regular');
  paragraph(sheet, report.description, 16 * zoom, 12);
}

async function drawFoot(sheet: Sheet, {report, link}: Poster): Promise<void> {
  const left = MARGIN + QR_SIDE + 2 * GAP;
  const box = {width: sheet.page.width - MARGIN - left, height: 60};
  sheet.rect(MARGIN, FOOT_TOP - 1.5 * GAP, widthOf(sheet), 2).fill(INK.accent);
  await drawQrCode(sheet, link, MARGIN, FOOT_TOP, QR_SIDE);

  const question =
    report.kind === 'lost' ? 'Vous l’avez vu ?' : 'Il est à vous ?';
  sheet.fillColor(INK.title).font('bold').fontSize(22);
  sheet.text(question, left, FOOT_TOP, box);
  if (report.phone) {
    sheet.fillColor(INK.strong).fontSize(36);
    sheet.text(formatPhone(report.phone), box);
  }
  const purpose = report.phone ? 'voir l’annonce' : 'écrire un message';
  sheet
    .fillColor(INK.title)
    .font('regular')
    .fontSize(report.phone ? 14 : 18);
  sheet.moveDown(0.3);
  sheet.text(
    `Visez ce code avec l’appareil photo du téléphone pour ${purpose}.`,
    box,
  );
  sheet.fillColor(INK.body).fontSize(9).moveDown(0.6);
  sheet.text(link, {...box, height: 24});
}

/** It is for the village's walls, so it is in French whoever prints it. */
export function printPoster(poster: Poster): Promise<FileReply> {
  return printSheet(`affiche-${poster.report.village}`, async sheet => {
    drawStory(sheet, poster);
    await drawFoot(sheet, poster);
  });
}
