import {useEntryTexts} from '../../../locales/entry';
import {IconButton} from '../../../ui/IconButton';
import {setFavourite} from './pendingFavourites';
import {useFavourites} from './useFavourites';

export function FavouriteButton({id}: {id: string}) {
  const t = useEntryTexts();
  const isFavourite = useFavourites().has(id);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'accent' : 'title'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => setFavourite(id, !isFavourite)}
    />
  );
}
