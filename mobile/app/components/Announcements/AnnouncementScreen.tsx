import {ReadingScreen} from '../../common/ReadingScreen';
import {withListed} from '../../common/withListed';
import {useAnnouncementTexts} from '../../locales/announcements';
import {useUiTexts} from '../../locales/ui';
import type {ScreenProps} from '../../navigation/feature';
import {webUrl} from '../../services/api/urls';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import {shareLink} from '../../services/device/share';
import {PublicationMenu} from '../Publications/PublicationMenu';
import {AnnouncementDetails} from './AnnouncementDetails';

export function AnnouncementScreen({id}: ScreenProps<'Announcement'>) {
  const t = useAnnouncementTexts();
  const ui = useUiTexts();
  const list = usePages('GET /villages/:slug/announcements');
  const reading = withListed(
    useRead('GET /villages/:slug/announcements/:id', {params: {id}}),
    id,
    list.data?.items,
  );
  const {data} = reading;

  return (
    <ReadingScreen
      reading={reading}
      title={t('announcement')}
      missing={t('missing')}
      ground="backdrop"
      actions={
        data && (
          <PublicationMenu
            type="announcement"
            publication={data}
            deleteQuestion={t('deleteQuestion')}
            items={[
              {
                label: ui('share'),
                icon: 'share-variant-outline',
                onPress: () =>
                  shareLink({
                    title: data.title,
                    url: webUrl(`/${data.village}/announcements/${id}`),
                  }),
              },
            ]}
          />
        )
      }>
      {announcement => <AnnouncementDetails announcement={announcement} />}
    </ReadingScreen>
  );
}
