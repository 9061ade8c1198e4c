import {asksForTownHall} from '@village/contract/search/asksForTownHall';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {ReadingList} from '../../common/ReadingList';
import {space} from '../../styles/theme';
import {ClubMatches} from './ClubMatches';
import {DirectoryEmpty} from './DirectoryEmpty';
import {EntryCard} from './EntryCard';
import type {FilterProps} from './filters';
import {OpenNearby} from './OpenNearby';
import {ResultsHeader} from './ResultsHeader';
import {useDirectory} from './useDirectory';
import {useOpenNearby} from './useOpenNearby';

export const DirectoryList = memo(function Results(props: FilterProps) {
  const {filters} = props;
  const directory = useDirectory(filters);
  const openNearby = useOpenNearby(filters, directory.results);
  const hasOpenNearby = openNearby.length > 0;
  const showsTownHall =
    asksForTownHall(filters.query) &&
    !directory.results.some(entry => entry.category === 'town-hall');

  return (
    <ReadingList
      topKey={filters}
      reading={directory.reading}
      items={directory.results}
      renderItem={({item}) => (
        <EntryCard entry={item}>
          {item.kind === 'association' && (
            <ClubMatches entry={item} filters={filters} />
          )}
        </EntryCard>
      )}
      initialNumToRender={8}
      windowSize={7}
      header={
        <ResultsHeader
          {...props}
          directory={directory}
          showsTownHall={showsTownHall}
        />
      }
      ListHeaderComponentStyle={styles.header}
      empty={
        !hasOpenNearby &&
        !showsTownHall && <DirectoryEmpty {...props} directory={directory} />
      }
      footer={hasOpenNearby && <OpenNearby entries={openNearby} />}
    />
  );
});

const styles = StyleSheet.create({
  header: {marginVertical: -space.sm},
});
