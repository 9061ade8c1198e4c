import {signOut} from '../../auth/session';
import {useAccountTexts} from '../../locales/account';
import {useGo} from '../../navigation/useGo';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {useConfirm} from '../../ui/useConfirm';

export function AccountSettings() {
  const t = useAccountTexts();
  const go = useGo();
  const confirm = useConfirm();

  async function askToSignOut() {
    const isSure = await confirm({
      title: t('signOutQuestion'),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
    });
    if (isSure) {
      await signOut();
    }
  }

  return (
    <RowGroup title={t('settings')}>
      <Row
        icon="account-edit-outline"
        title={t('changeName')}
        onPress={() => go.push('ChangeName')}
      />
      <Row
        icon="lock-outline"
        title={t('changePassword')}
        onPress={() => go.push('ChangePassword')}
      />
      <Row
        icon="logout"
        title={t('signOut')}
        trailingIcon={null}
        onPress={askToSignOut}
      />
      <Row
        icon="delete-outline"
        tone="danger"
        title={t('deleteAccount')}
        onPress={() => go.push('DeleteAccount')}
      />
    </RowGroup>
  );
}
