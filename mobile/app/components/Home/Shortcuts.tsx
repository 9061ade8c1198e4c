import {useHomeTexts} from '../../locales/home';
import {useGo} from '../../navigation/useGo';
import {ActionRow} from '../../ui/ActionRow';
import {RoundAction} from '../../ui/RoundAction';

export function Shortcuts() {
  const t = useHomeTexts();
  const go = useGo();
  return (
    <ActionRow>
      <RoundAction
        shape="tile"
        icon="storefront-outline"
        label={t('open')}
        onPress={() => go.tab('Directory', {open: '1'})}
      />
      <RoundAction
        shape="tile"
        icon="account-group-outline"
        label={t('clubs')}
        onPress={() => go.tab('Directory', {kind: 'association'})}
      />
      <RoundAction
        shape="tile"
        icon="paw-outline"
        label={t('lost')}
        onPress={() => go.tab('Noticeboard', {section: 'lostfound'})}
      />
      <RoundAction
        shape="tile"
        icon="phone-alert-outline"
        label={t('emergency')}
        onPress={() => go.push('Numbers')}
      />
    </ActionRow>
  );
}
