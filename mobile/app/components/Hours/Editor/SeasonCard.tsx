import type {Season} from '@village/contract/hours/grid/grid';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {capitalise} from '../../../common/format';
import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {layout} from '../../../styles/layout';
import {space} from '../../../styles/theme';
import {TextLink} from '../../../ui/TextLink';
import {describeDates} from '../describeDays';
import {useWording} from '../wording';
import {SeasonSheet} from './SeasonSheet';
import {WeekRows} from './WeekRows';

interface Props {
  season: Season;
  onChange: (season: Season) => void;
  onRemove: () => void;
}

export function SeasonCard({season, onChange, onRemove}: Props) {
  const t = useHoursEditorTexts();
  const title = capitalise(describeDates(season.dates, useWording()));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View role="group" aria-label={title}>
      <WeekRows
        title={title}
        week={season.week}
        onChange={week => onChange({...season, week})}
      />
      <View style={[layout.wrap, styles.links]}>
        <TextLink label={t('changeDates')} onPress={() => setIsEditing(true)} />
        <TextLink label={t('removeSeason')} onPress={onRemove} />
      </View>
      {isEditing && (
        <SeasonSheet
          dates={season.dates}
          onApply={dates => onChange({...season, dates})}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {columnGap: space.xl, rowGap: 0},
});
