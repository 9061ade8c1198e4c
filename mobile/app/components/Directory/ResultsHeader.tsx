import {StyleSheet, View} from 'react-native';

import {useDirectoryTexts} from '../../locales/directory';
import {useUiTexts} from '../../locales/ui';
import {layout} from '../../styles/layout';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {TextLink} from '../../ui/TextLink';
import {FilterChips} from './FilterChips';
import {isNarrowed, onSegment, otherKind, type FilterProps} from './filters';
import {FinderChips} from './FinderChips';
import {TownHallResult} from './TownHallResult';
import type {Directory} from './useDirectory';

interface Props extends FilterProps {
  directory: Directory;
  showsTownHall?: boolean;
}

/** The chips, then how many entries they and the search leave. */
export function ResultsHeader({
  directory,
  showsTownHall = false,
  ...props
}: Props) {
  const t = useDirectoryTexts();
  const ui = useUiTexts();
  const {filters, onChange} = props;
  const {reading, around, results, countElsewhere, groups} = directory;
  const elsewhere = otherKind(filters.kind);
  const hasEntries = groups.length > 0;

  if (!reading.data) {
    return null;
  }
  return (
    <View>
      {filters.kind === 'association' && hasEntries && (
        <FinderChips {...props} />
      )}
      {(hasEntries || filters.nearby || isNarrowed(filters)) && (
        <FilterChips {...props} groups={groups} />
      )}
      {around.error && !around.data && (
        <Notice
          message={t('nearbyFailed')}
          action={{label: ui('retry'), onPress: around.refresh}}
        />
      )}
      <View style={layout.wrap}>
        {countElsewhere > 0 && (
          <TextLink
            label={t(`${elsewhere}Elsewhere`, {count: countElsewhere})}
            onPress={() => onChange(onSegment(filters, elsewhere))}
          />
        )}
        {hasEntries && (
          <Text
            variant="label"
            tone="muted"
            aria-live="polite"
            style={styles.count}>
            {around.isLoading
              ? ui('loading')
              : t('results', {count: results.length + Number(showsTownHall)})}
          </Text>
        )}
      </View>
      {showsTownHall && <TownHallResult />}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {marginLeft: 'auto'},
});
