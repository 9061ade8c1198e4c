import {canShowMap} from '../services/device/mapSupport';
import {IconButton} from '../ui/IconButton';

interface Props {
  isMap: boolean;
  label: string;
  onChange(isMap: boolean): void;
}

/** Switches between a list and its map, where the device has one. */
export function MapToggle({isMap, label, onChange}: Props) {
  return (
    canShowMap && (
      <IconButton
        icon={isMap ? 'format-list-bulleted' : 'map-outline'}
        label={label}
        onPress={() => onChange(!isMap)}
      />
    )
  );
}
