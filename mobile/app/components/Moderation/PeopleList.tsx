import type {Page} from '@village/contract/api';
import type {ListedPerson} from '@village/contract/moderation/people';
import type {ReactNode} from 'react';

import {ReadingList} from '../../common/ReadingList';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useModerationTexts} from '../../locales/moderation';
import type {Reading} from '../../services/api/reading';
import {Button} from '../../ui/Button';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';

interface Props {
  reading: Reading<Page<ListedPerson>>;
  empty: ReactNode;
  releaseLabel: string;
  disabled: boolean;
  onRelease(userId: string): void;
}

export function PeopleList({
  reading,
  empty,
  releaseLabel,
  disabled,
  onRelease,
}: Props) {
  const t = useModerationTexts();
  const format = useFormat(useVillage().clock);
  return (
    <ReadingList
      reading={reading}
      items={reading.data?.items}
      empty={empty}
      renderItem={({item: {id, displayName, since}}) => (
        <RowGroup>
          <Row
            icon="account-outline"
            title={displayName}
            subtitle={t('since', {day: format.date(since)})}
            action={
              <Button
                compact
                variant="outline"
                label={releaseLabel}
                accessibilityLabel={`${releaseLabel}, ${displayName}`}
                disabled={disabled}
                onPress={() => onRelease(id)}
              />
            }
          />
        </RowGroup>
      )}
    />
  );
}
