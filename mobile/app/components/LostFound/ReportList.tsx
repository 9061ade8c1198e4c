import type {
  LostFound,
  ReportCategory,
  ReportKind,
} from '@village/contract/lostfound/report';
import {useState} from 'react';

import {useReportTexts} from '../../locales/lostFound';
import {usePages} from '../../services/api/usePages';
import {Chip} from '../../ui/Chip';
import {NearbyChip} from '../Network/NearbyChip';
import {PostList} from '../Posts/PostList';
import {ReportCard} from './ReportCard';

const KINDS = ['lost', 'found'] as const;
const CATEGORIES = ['animal', 'object'] as const;

export function ReportList({query}: {query: string}) {
  const t = useReportTexts();
  const [isNearby, setIsNearby] = useState(false);
  const [kind, setKind] = useState<ReportKind>();
  const [category, setCategory] = useState<ReportCategory>();
  const reading = usePages('GET /villages/:slug/lostfound', {
    query: {scope: isNearby ? 'nearby' : undefined},
  });

  const fits = (report: LostFound) =>
    (!kind || report.kind === kind) &&
    (!category || report.category === category);
  const chipsFor = <Value extends ReportKind | ReportCategory>(
    values: readonly Value[],
    chosen: Value | undefined,
    choose: (value?: Value) => void,
  ) =>
    values.map(value => (
      <Chip
        key={value}
        label={t(value)}
        selected={value === chosen}
        onPress={() => choose(value === chosen ? undefined : value)}
      />
    ));

  return (
    <PostList
      type="lostfound"
      reading={reading}
      query={query}
      filter={kind || category ? fits : undefined}
      renderCard={report => <ReportCard report={report} />}
      chips={
        <>
          <NearbyChip
            selected={isNearby}
            onPress={() => setIsNearby(!isNearby)}
          />
          {chipsFor(KINDS, kind, setKind)}
          {chipsFor(CATEGORIES, category, setCategory)}
        </>
      }
    />
  );
}
