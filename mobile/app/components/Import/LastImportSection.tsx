import type {UndoResult} from '@village/contract/imports/imports';
import {useState} from 'react';

import {joinParts} from '../../common/format';
import {ReadingView} from '../../common/ReadingView';
import {useImportTexts} from '../../locales/imports';
import {useRead} from '../../services/api/useRead';
import {Notice} from '../../ui/Notice';
import {LastImportCard} from './LastImportCard';

export function LastImportSection() {
  const t = useImportTexts();
  const reading = useRead('GET /villages/:slug/last-import');
  const [undone, setUndone] = useState<UndoResult>();

  const outcome = undone && (
    <Notice
      tone="success"
      title={t('undone')}
      message={joinParts(
        t('removed', {count: undone.removed}),
        undone.restored ? t('restored', {count: undone.restored}) : null,
        undone.kept ? t('kept', {count: undone.kept}) : null,
      )}
    />
  );

  return (
    <ReadingView reading={reading}>
      {({last}) =>
        last ? <LastImportCard last={last} onUndone={setUndone} /> : outcome
      }
    </ReadingView>
  );
}
