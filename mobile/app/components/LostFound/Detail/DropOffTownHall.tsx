import {useVillage} from '../../../common/useVillage';
import {useReportTexts} from '../../../locales/lostFound';
import {useGo} from '../../../navigation/useGo';
import {Thumb} from '../../../ui/Thumb';
import {ThumbCard} from '../../../ui/ThumbCard';
import {OpenStatus} from '../../Hours/OpenStatus';
import {useHoursText} from '../../Hours/useHoursText';

export function DropOffTownHall() {
  const t = useReportTexts();
  const go = useGo();
  const village = useVillage();
  const timetable = useHoursText(village.townHallHours);
  return (
    <ThumbCard
      title={t('townHall')}
      subtitle={village.townHallAddress || village.name}
      thumb={<Thumb size="large" icon="town-hall" />}
      trailingIcon="chevron-right"
      onPress={() => go.push('About')}>
      <OpenStatus entry={timetable} />
    </ThumbCard>
  );
}
