import {useClubTexts} from '../../locales/clubs';
import {Card} from '../../ui/Card';
import {LabelValue} from '../../ui/LabelValue';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';

const FIELDS = ['howToJoin', 'yearlyFee', 'rna'] as const;

export function MembershipCard({entry}: SectionProps) {
  const t = useClubTexts();
  const filled = FIELDS.filter(name => entry[name]);
  return (
    filled.length > 0 && (
      <Card variant="detail">
        {filled.map(name => (
          <LabelValue key={name} label={t(name)} value={entry[name]} />
        ))}
      </Card>
    )
  );
}
