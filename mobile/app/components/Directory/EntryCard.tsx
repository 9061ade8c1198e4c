import {tradeLabel} from '@village/contract/directory/categories';
import type {Entry} from '@village/contract/directory/entry';
import {memo, type ReactNode} from 'react';

import {joinParts} from '../../common/format';
import {useVillage} from '../../common/useVillage';
import {useDirectoryTexts} from '../../locales/directory';
import {useLanguage} from '../../locales/useLanguage';
import {useGo} from '../../navigation/useGo';
import {callNumber} from '../../services/device/dialer';
import {IconButton} from '../../ui/IconButton';
import {ThumbCard} from '../../ui/ThumbCard';
import {OpenStatus} from '../Hours/OpenStatus';
import {useVillageLabel} from '../Network/useVillageLabel';
import {shortAddress} from './address';
import {EntryThumb} from './EntryThumb';

interface Props {
  entry: Entry;
  /** More lines under the open or closed one. */
  children?: ReactNode;
}

/** A neighbour's entry says where it is, and opens as a visit. */
export const EntryCard = memo(function Card({entry, children}: Props) {
  const t = useDirectoryTexts();
  const language = useLanguage();
  const go = useGo();
  const village = useVillage();
  const labelOf = useVillageLabel();
  const {id, name, phone} = entry;
  const neighbour = village.neighbours.find(({slug}) => slug === entry.village);
  const trade = tradeLabel(entry, language);
  const subtitle = neighbour
    ? `${trade}\n${labelOf(neighbour.slug)}`
    : joinParts(trade, shortAddress(entry.address, village));

  return (
    <ThumbCard
      title={name}
      subtitle={subtitle}
      thumb={<EntryThumb entry={entry} size="large" />}
      onPress={() => go.push('Entry', {id, slug: entry.village})}
      action={
        phone && (
          <IconButton
            variant="tinted"
            icon="phone-outline"
            label={t('call', {name})}
            onPress={() => callNumber(phone)}
          />
        )
      }>
      <OpenStatus entry={entry} village={neighbour} />
      {children}
    </ThumbCard>
  );
});
