import {useRole} from '../../../auth/useRole';
import {useIsOffline} from '../../../common/useIsOffline';
import {useEntryTexts} from '../../../locales/entry';
import {useUiTexts} from '../../../locales/ui';
import {useGo} from '../../../navigation/useGo';
import {webUrl} from '../../../services/api/urls';
import {shareLink} from '../../../services/device/share';
import {IconButton} from '../../../ui/IconButton';
import {FavouriteButton} from '../favourites/FavouriteButton';
import type {SectionProps} from './sectionProps';

export function EntryBarActions({entry: {id, name, village}}: SectionProps) {
  const t = useEntryTexts();
  const ui = useUiTexts();
  const go = useGo();
  const {canManage} = useRole();
  const isOffline = useIsOffline();
  const url = webUrl(`/${village}/directory/${id}`);

  return (
    <>
      {canManage(id) && (
        <IconButton
          icon="pencil-outline"
          label={t('edit')}
          disabled={isOffline}
          onPress={() => go.push('EntryForm', {id})}
        />
      )}
      <FavouriteButton id={id} />
      <IconButton
        icon="share-variant-outline"
        label={ui('share')}
        onPress={() => shareLink({title: name, url})}
      />
    </>
  );
}
