import {useRef} from 'react';
import {Platform, View} from 'react-native';

import type {Action} from './action';
import {Row} from './Row';
import {Sheet} from './Sheet';

export interface MenuItem extends Action {
  tone?: 'danger';
}

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({items, ...sheet}: Props) {
  const waiting = useRef<MenuItem>(undefined);

  const choose = (item: MenuItem) => {
    sheet.onClose();
    // iOS presents nothing (a picker, a share sheet) while this one is leaving.
    if (Platform.OS === 'ios') {
      waiting.current = item;
    } else {
      item.onPress();
    }
  };

  const runWaiting = () => {
    waiting.current?.onPress();
    waiting.current = undefined;
  };

  return (
    <Sheet {...sheet} onDismiss={runWaiting}>
      <View>
        {items.map(item => (
          <Row
            key={item.label}
            title={item.label}
            icon={item.icon}
            tone={item.tone}
            disabled={item.disabled}
            trailingIcon={null}
            onPress={() => choose(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
