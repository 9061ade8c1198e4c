import {useEntryTexts} from '../../../locales/entry';
import {Card} from '../../../ui/Card';
import {Notice} from '../../../ui/Notice';
import {Text} from '../../../ui/Text';
import {ClubSections} from '../../Clubs/ClubSections';
import {WeekTable} from '../../Hours/WeekTable';
import {ClaimRow} from '../../Publishers/ClaimRow';
import {HoursConfirmation} from '../../Upkeep/HoursConfirmation';
import {ContactRows} from './ContactRows';
import {DataCredit} from './DataCredit';
import type {SectionProps} from './sectionProps';
import {StillMap} from './StillMap';

export function InfoTab({entry}: SectionProps) {
  const t = useEntryTexts();
  return (
    <>
      {entry.description !== '' && (
        <Card variant="detail">
          <Text selectable>{entry.description}</Text>
        </Card>
      )}
      <Card variant="detail">
        <ContactRows entry={entry} />
        <WeekTable entry={entry} />
        <HoursConfirmation entry={entry} />
      </Card>
      {entry.kind === 'association' && <ClubSections entry={entry} />}
      {entry.dropOffPoint && (
        <Notice icon="package-variant-closed" message={t('dropOffPoint')} />
      )}
      <StillMap entry={entry} />
      <ClaimRow entry={entry} />
      <DataCredit entry={entry} />
    </>
  );
}
