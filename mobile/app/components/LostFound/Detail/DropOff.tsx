import {TOWN_HALL} from '@village/contract/lostfound/report';

import {useReportTexts} from '../../../locales/lostFound';
import {Section} from '../../../ui/Section';
import {DropOffEntry} from './DropOffEntry';
import {DropOffTownHall} from './DropOffTownHall';

export function DropOff({place}: {place: string}) {
  const t = useReportTexts();
  return (
    <Section title={t('dropOff')}>
      {place === TOWN_HALL ? <DropOffTownHall /> : <DropOffEntry id={place} />}
    </Section>
  );
}
