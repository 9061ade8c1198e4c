import {ReadingScreen} from '../../common/ReadingScreen';
import {useClubTexts} from '../../locales/clubs';
import {usePublisherTexts} from '../../locales/publishers';
import {MenuRows} from '../../navigation/MenuRows';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {ThumbCard} from '../../ui/ThumbCard';
import {EntryThumb} from '../Directory/EntryThumb';
import {useEntry} from '../Directory/useEntry';
import {UpkeepPanel} from '../Upkeep/UpkeepPanel';

export function EntrySpace({id: entryId}: {id: string}) {
  const t = usePublisherTexts();
  const club = useClubTexts();
  const go = useGo();
  const team = useRead('GET /villages/:slug/team', {query: {entryId}}).data;

  return (
    <ReadingScreen
      reading={useEntry(entryId)}
      title={t('space')}
      ground="backdrop">
      {entry => (
        <>
          <ThumbCard
            title={entry.name}
            subtitle={team && t('followers', {count: team.followers ?? 0})}
            thumb={<EntryThumb entry={entry} />}
            trailingIcon="chevron-right"
            onPress={() => go.push('Entry', {id: entryId})}
          />
          <MenuRows place="publisher" params={{entryId}} />
          <UpkeepPanel entry={entry} />
          <RowGroup title={t('page')}>
            <Row
              icon="pencil-outline"
              title={t('editEntry')}
              onPress={() => go.push('EntryForm', {id: entryId})}
            />
            {entry.kind === 'association' && (
              <Row
                icon="calendar-week-outline"
                title={club('clubPage')}
                onPress={() => go.push('ClubPage', {entryId})}
              />
            )}
            <Row
              icon="account-multiple-outline"
              title={t('publishers')}
              value={team && String(team.members.length)}
              onPress={() => go.push('Publishers', {entryId})}
            />
          </RowGroup>
        </>
      )}
    </ReadingScreen>
  );
}
