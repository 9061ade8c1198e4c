import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {space} from '../../styles/theme';
import {ChoiceRow} from '../ChoiceRow';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import type {Option} from './option';
import {optionLines} from './optionLines';

interface Props<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  searchable?: boolean;
}

export function OptionSheet<Value>({
  visible,
  onClose,
  title,
  options,
  value,
  onChange,
  searchable,
}: Props<Value>) {
  const t = useUiTexts();
  const [search, setSearch] = useState('');

  const close = () => {
    setSearch('');
    onClose();
  };

  const renderLine = ({item}: {item: string | Option<Value>}) =>
    typeof item === 'string' ? (
      <Text variant="label" tone="muted" style={styles.group}>
        {item}
      </Text>
    ) : (
      <ChoiceRow
        title={item.label}
        subtitle={item.description}
        icon={item.icon}
        selected={item.value === value}
        onPress={() => {
          close();
          onChange(item.value);
        }}
      />
    );

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title={title}
      scroll={false}
      tall={searchable}
      header={
        searchable && (
          <SearchField
            value={search}
            onChangeText={setSearch}
            placeholder={t('search')}
          />
        )
      }>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={visible ? optionLines(options, search) : []}
        keyExtractor={line =>
          typeof line === 'string' ? `#${line}` : String(line.value)
        }
        renderItem={renderLine}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="magnify" title={t('noMatch')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({group: {marginTop: space.md}});
