import {useRole} from '../../auth/useRole';
import {ReadingScreen} from '../../common/ReadingScreen';
import {useIsOffline} from '../../common/useIsOffline';
import {withListed} from '../../common/withListed';
import {useDealTexts} from '../../locales/deals';
import {useUiTexts} from '../../locales/ui';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import type {MenuItem} from '../../ui/MenuSheet';
import {ItemMenu} from '../Moderation/ItemMenu';
import {DealDetails} from './DealDetails';

export function DealScreen({id}: ScreenProps<'Deal'>) {
  const t = useDealTexts();
  const ui = useUiTexts();
  const go = useGo();
  const list = usePages('GET /villages/:slug/deals');
  const reading = withListed(
    useRead('GET /villages/:slug/deals/:id', {params: {id}}),
    id,
    list.data?.items,
  );
  const {canManage} = useRole();
  const shown = reading.data;
  const isOwn = !!shown && canManage(shown.entryId);
  const edit: MenuItem = {
    label: ui('edit'),
    icon: 'pencil-outline',
    disabled: useIsOffline(),
    onPress: () => go.push('DealForm', {id}),
  };

  return (
    <ReadingScreen
      reading={reading}
      title={t('deal')}
      missing={t('missing')}
      actions={
        shown && (
          <ItemMenu
            type="deal"
            id={id}
            title={shown.title}
            hidden={shown.status === 'hidden'}
            isOwn={isOwn}
            items={isOwn ? [edit] : []}
          />
        )
      }
      ground="backdrop">
      {deal => <DealDetails deal={deal} />}
    </ReadingScreen>
  );
}
