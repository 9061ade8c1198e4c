import type {Position} from '@village/contract/villages/distance';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import NativeMap, {Marker} from 'react-native-maps';

import {colors} from '../../styles/theme';
import {regionAround} from './mapRegion';
import {canShowMap} from './mapSupport';

export interface MapPin extends Position {
  id: string;
  title: string;
}

interface Props {
  pins: MapPin[];
  /** Shown when there is no pin. */
  center: Position;
  label: string;
  onPinPress?: (id: string) => void;
  selectedId?: string | null;
  /** A picture of the place, which lets touches through. */
  still?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MapView({
  pins,
  center,
  label,
  onPinPress,
  selectedId,
  still = false,
  style,
}: Props): ReactElement | null {
  const map = useRef<NativeMap>(null);
  const region = regionAround(pins.length > 0 ? pins : [center]);
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;

  // By value: tapping a pin must not undo the user's own panning.
  useEffect(() => {
    map.current?.animateToRegion({
      latitude,
      longitude,
      latitudeDelta,
      longitudeDelta,
    });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  if (!canShowMap) {
    return null;
  }
  return (
    <View
      accessible={still}
      role={still ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, still && styles.still, style]}>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        liteMode={still}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}>
        {pins.map(pin => (
          <Marker
            // Android does not repaint a pin whose colour changes.
            key={`${pin.id}:${pin.id === selectedId}`}
            coordinate={{latitude: pin.lat, longitude: pin.lng}}
            accessibilityLabel={pin.title}
            pinColor={pin.id === selectedId ? colors.success : colors.accent}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </NativeMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, overflow: 'hidden'},
  still: {pointerEvents: 'none'},
});
