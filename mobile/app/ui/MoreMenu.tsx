import {useState} from 'react';

import {useUiTexts} from '../locales/ui';
import {IconButton} from './IconButton';
import {MenuSheet, type MenuItem} from './MenuSheet';

interface Props {
  title: string;
  items: readonly MenuItem[];
}

export function MoreMenu({title, items}: Props) {
  const t = useUiTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        items={items}
      />
    </>
  );
}
