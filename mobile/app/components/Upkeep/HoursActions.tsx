import type {Entry} from '@village/contract/directory/entry';
import {hoursAreStale} from '@village/contract/upkeep/gaps';
import {useState} from 'react';

import {useRole} from '../../auth/useRole';
import {useNow} from '../../common/useNow';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useWrite} from '../../services/api/useWrite';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {showToast} from '../../ui/showToast';
import {AwaySheet} from './AwaySheet';
import {useClosure} from './useClosure';

export function HoursActions({entry}: {entry: Entry}) {
  const t = useUpkeepTexts();
  const isOwn = useRole().entryIds.includes(entry.id);
  const isStale = hoursAreStale(entry, useNow());
  const closure = useClosure(entry);
  const [isChoosingDays, setIsChoosingDays] = useState(false);
  const confirming = useWrite(
    'POST /villages/:slug/entries/:id/confirm-hours',
    {
      onDone: () => showToast(t('confirmed'), {tone: 'success'}),
    },
  );
  const oneTap = {trailingIcon: null, disabled: closure.disabled};

  return (
    <>
      <RowGroup title={t('keepUpToDate')}>
        {closure.current && (
          <Row
            {...oneTap}
            icon="door-open"
            title={t(closure.hasBegun ? 'openAgain' : 'cancelAway')}
            subtitle={closure.summary}
            onPress={closure.end}
          />
        )}
        {!closure.hasBegun && (
          <Row
            {...oneTap}
            icon="door-closed-lock"
            title={t('closedToday')}
            onPress={closure.closeToday}
          />
        )}
        <Row
          icon="bag-suitcase-outline"
          title={t(closure.current ? 'changeAway' : 'awayUntil')}
          disabled={closure.disabled}
          onPress={() => setIsChoosingDays(true)}
        />
        {entry.hours !== null && (
          <Row
            icon="clock-check-outline"
            title={t(isOwn ? 'stillRight' : 'theirsStillRight')}
            subtitle={isStale ? t('dueForCheck') : null}
            trailingIcon={null}
            disabled={confirming.disabled}
            onPress={() => confirming.send({params: {id: entry.id}})}
          />
        )}
      </RowGroup>
      {isChoosingDays && (
        <AwaySheet
          entry={entry}
          current={closure.current}
          today={closure.today}
          onClose={() => setIsChoosingDays(false)}
        />
      )}
    </>
  );
}
