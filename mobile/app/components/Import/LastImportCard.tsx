import type {LastImport, UndoResult} from '@village/contract/imports/imports';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useImportTexts} from '../../locales/imports';
import {useWrite} from '../../services/api/useWrite';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Text} from '../../ui/Text';
import {useConfirm} from '../../ui/useConfirm';

interface Props {
  last: LastImport;
  onUndone(result: UndoResult): void;
}

export function LastImportCard({last, onUndone}: Props) {
  const t = useImportTexts();
  const format = useFormat(useVillage().clock);
  const confirm = useConfirm();
  const undo = useWrite('POST /villages/:slug/imports/:id/undo', {
    onDone: onUndone,
  });

  async function askThenUndo() {
    const isSure = await confirm({
      title: t('undoTitle'),
      message: t('undoMessage'),
      confirmLabel: t('undoConfirm'),
      cancelLabel: t('undoRefuse'),
      destructive: true,
    });
    if (isSure) {
      await undo.send({params: {id: last.id}});
    }
  }

  return (
    <Card variant="detail">
      <Text variant="section" heading={2}>
        {t('lastTitle')}
      </Text>
      <Text tone="title">{last.fileName}</Text>
      <Text variant="secondary">
        {joinParts(
          format.dateTime(last.createdAt),
          t('created', {count: last.created}),
          last.updated ? t('updated', {count: last.updated}) : null,
        )}
      </Text>
      <Button
        label={t('undo')}
        icon="undo"
        variant="outline"
        loading={undo.isSending}
        disabled={undo.disabled}
        onPress={askThenUndo}
      />
    </Card>
  );
}
