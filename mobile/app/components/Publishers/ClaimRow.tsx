import {useRequireUser} from '../../auth/useRequireUser';
import {useRole} from '../../auth/useRole';
import {useIsOffline} from '../../common/useIsOffline';
import {usePublisherTexts} from '../../locales/publishers';
import {useGo} from '../../navigation/useGo';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';

/** On an entry's page, for those who do not manage it yet. */
export function ClaimRow({entry}: SectionProps) {
  const t = usePublisherTexts();
  const go = useGo();
  const requireUser = useRequireUser();
  const isOffline = useIsOffline();

  return (
    !useRole().canManage(entry.id) && (
      <RowGroup>
        <Row
          icon="store-edit-outline"
          title={t('isItYours')}
          subtitle={t('requestThis')}
          disabled={isOffline}
          onPress={() =>
            requireUser(() => go.push('RequestAccess', {entryId: entry.id}))
          }
        />
      </RowGroup>
    )
  );
}
