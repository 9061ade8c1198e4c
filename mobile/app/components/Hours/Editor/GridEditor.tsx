import type {Grid, Season} from '@village/contract/hours/grid/grid';
import type {DateRange} from '@village/contract/hours/schedule';
import {useState} from 'react';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {TextLink} from '../../../ui/TextLink';
import {HolidayRow} from './HolidayRow';
import {KeptRules} from './KeptRules';
import {SeasonCard} from './SeasonCard';
import {SeasonSheet} from './SeasonSheet';
import {WeekRows} from './WeekRows';

interface Props {
  grid: Grid;
  onChange: (grid: Grid) => void;
}

const SUMMER: DateRange = [701, 831];
const MOST_SEASONS = 4;

export function GridEditor({grid, onChange}: Props) {
  const t = useHoursEditorTexts();
  const [isAdding, setIsAdding] = useState(false);
  const {week, seasons} = grid;
  const setSeasons = (next: Season[]) => onChange({...grid, seasons: next});
  const hasHours = seasons.length > 0 || grid.kept.length > 0;

  return (
    <>
      <WeekRows
        title={seasons.length > 0 ? t('restOfYear') : undefined}
        week={week}
        isBlankWhenClosed={!hasHours}
        onChange={next => onChange({...grid, week: next})}
      />
      {seasons.map((season, index) => (
        <SeasonCard
          key={index}
          season={season}
          onChange={next =>
            setSeasons(seasons.map(s => (s === season ? next : s)))
          }
          onRemove={() => setSeasons(seasons.filter(s => s !== season))}
        />
      ))}
      <HolidayRow
        holidays={grid.holidays}
        onChange={holidays => onChange({...grid, holidays})}
      />
      <KeptRules
        rules={grid.kept}
        onChange={kept => onChange({...grid, kept})}
      />
      {seasons.length < MOST_SEASONS && (
        <TextLink label={t('addSeason')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <SeasonSheet
          dates={SUMMER}
          onApply={dates => setSeasons([...seasons, {dates, week}])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
