import {layout} from '../styles/layout';
import {Icon} from './Icon';
import {searchBox} from './searchBox';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  placeholder: string;
  onPress: () => void;
}

/** Looks like a search field and leads to the screen that has one. */
export function SearchButton({placeholder, onPress}: Props) {
  return (
    <Touchable onPress={() => onPress()} style={searchBox}>
      <Icon name="magnify" size={22} tone="body" />
      <Text tone="muted" style={layout.fill}>
        {placeholder}
      </Text>
    </Touchable>
  );
}
