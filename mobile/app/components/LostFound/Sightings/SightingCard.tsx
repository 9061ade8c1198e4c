import type {Sighting} from '@village/contract/lostfound/sighting';
import {useState} from 'react';

import {joinParts} from '../../../common/format';
import {useFormat} from '../../../common/useFormat';
import {useVillage} from '../../../common/useVillage';
import {useSightingTexts} from '../../../locales/sightings';
import {useUiTexts} from '../../../locales/ui';
import {useWrite} from '../../../services/api/useWrite';
import {IconButton} from '../../../ui/IconButton';
import {PhotoViewer} from '../../../ui/PhotoViewer';
import {Text} from '../../../ui/Text';
import {Thumb} from '../../../ui/Thumb';
import {ThumbCard} from '../../../ui/ThumbCard';
import {useConfirm} from '../../../ui/useConfirm';

export function SightingCard({sighting}: {sighting: Sighting}) {
  const t = useSightingTexts();
  const ui = useUiTexts();
  const format = useFormat(useVillage().clock);
  const confirm = useConfirm();
  const [isViewing, setIsViewing] = useState(false);
  const {id, reportId, place, note, photoUrl} = sighting;
  const {send, disabled} = useWrite(
    'DELETE /villages/:slug/lostfound/:id/sightings/:sightingId',
  );

  async function remove() {
    const isSure = await confirm({
      title: t('removeTitle'),
      confirmLabel: ui('delete'),
      destructive: true,
    });
    if (isSure) {
      await send({params: {id: reportId, sightingId: id}});
    }
  }

  return (
    <>
      <ThumbCard
        title={place}
        subtitle={joinParts(
          format.dateTime(sighting.seenAt),
          sighting.authorName,
        )}
        thumb={<Thumb icon="map-marker-outline" url={photoUrl} />}
        onPress={photoUrl ? () => setIsViewing(true) : undefined}
        action={
          <IconButton
            icon="close"
            tone="muted"
            label={t('remove', {place})}
            disabled={disabled}
            onPress={remove}
          />
        }>
        {note ? <Text tone="title">{note}</Text> : null}
      </ThumbCard>
      {photoUrl && (
        <PhotoViewer
          urls={[photoUrl]}
          index={isViewing ? 0 : null}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}
