import {MAX_ENTRIES_PER_VILLAGE} from '@village/contract/directory/entry';
import type {
  ImportPreview,
  ImportResult,
  RowAction,
} from '@village/contract/imports/imports';
import type {Language, Localised} from '@village/contract/language';

import {unreadSheet} from '../notes';
import {locate, type Table} from '../table';
import type {Known} from './known';
import type {Step} from './step';

export const countOf = (steps: Step[], action: RowAction) =>
  steps.filter(step => step.action === action).length;

export const withheldIn = (steps: Step[]) =>
  steps.filter(step => step.withheld).length;

const remarksOn = (table: Table, language: Language) =>
  table.unreadSheets.map(sheet => unreadSheet(sheet)[language]);

export function toResult(
  table: Table,
  steps: Step[],
  language: Language,
): ImportResult {
  const noteOn = (step: Step, text: Localised) => {
    const {row, sheet} = locate(table, step.row.index);
    return {
      row,
      reason: sheet ? `${sheet} – ${text[language]}` : text[language],
    };
  };
  return {
    created: countOf(steps, 'create'),
    updated: countOf(steps, 'update'),
    unchanged: countOf(steps, 'unchanged'),
    skipped: steps.flatMap(step =>
      step.reason ? noteOn(step, step.reason) : [],
    ),
    warnings: [
      ...remarksOn(table, language).map(reason => ({row: 1, reason})),
      ...steps.flatMap(step => step.warnings.map(text => noteOn(step, text))),
    ],
  };
}

export function toPreview(
  table: Table,
  {steps, known}: {steps: Step[]; known: Known[]},
  language: Language,
): ImportPreview {
  return {
    rows: steps.map(step => {
      const after = {...step.known?.entry, ...step.values};
      return {
        index: step.row.index,
        ...locate(table, step.row.index),
        action: step.action,
        name: after.name ?? step.row.name,
        kind: after.kind ?? step.row.kind,
        category: after.category ?? null,
        address: after.address ?? '',
        phone: after.phone ?? null,
        changes: step.changed,
        reason: step.reason?.[language] ?? null,
        warnings: step.warnings.map(text => text[language]),
      };
    }),
    remarks: remarksOn(table, language),
    room: MAX_ENTRIES_PER_VILLAGE - known.filter(one => !one.deleted).length,
  };
}
