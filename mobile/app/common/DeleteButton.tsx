import {useUiTexts} from '../locales/ui';
import {Button} from '../ui/Button';
import {useConfirm} from '../ui/useConfirm';

interface Props {
  question: string;
  disabled: boolean;
  onDelete(): void;
}

/** Asks first. */
export function DeleteButton({question, disabled, onDelete}: Props) {
  const t = useUiTexts();
  const confirm = useConfirm();

  async function ask() {
    if (
      await confirm({
        title: question,
        confirmLabel: t('delete'),
        destructive: true,
      })
    ) {
      onDelete();
    }
  }

  return (
    <Button
      label={t('delete')}
      icon="delete-outline"
      variant="danger"
      disabled={disabled}
      onPress={ask}
    />
  );
}
