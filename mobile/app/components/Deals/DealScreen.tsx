import {useRole} from '../../auth/useRole';
import {ReadingScreen} from '../../common/ReadingScreen';
import {withListed} from '../../common/withListed';
import {useDealTexts} from '../../locales/deals';
import type {ScreenProps} from '../../navigation/feature';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import {ItemMenu} from '../Moderation/ItemMenu';
import {DealDetails} from './DealDetails';

export function DealScreen({id}: ScreenProps<'Deal'>) {
  const t = useDealTexts();
  const list = usePages('GET /villages/:slug/deals');
  const reading = withListed(
    useRead('GET /villages/:slug/deals/:id', {params: {id}}),
    id,
    list.data?.items,
  );
  const {canManage} = useRole();
  const shown = reading.data;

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
            isOwn={canManage(shown.entryId)}
          />
        )
      }
      ground="backdrop">
      {deal => <DealDetails deal={deal} />}
    </ReadingScreen>
  );
}
