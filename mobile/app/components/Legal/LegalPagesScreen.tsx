import {LEGAL_PAGES, LEGAL_TITLES} from '@village/contract/legal/page';

import {useLegalTexts} from '../../locales/legal';
import {useLanguage} from '../../locales/useLanguage';
import {useGo} from '../../navigation/useGo';
import {Notice} from '../../ui/Notice';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {Screen} from '../../ui/Screen';
import {LEGAL_ICONS} from './icons';

export function LegalPagesScreen() {
  const t = useLegalTexts();
  const go = useGo();
  const language = useLanguage();

  return (
    <Screen scroll ground="backdrop" title={t('title')}>
      <Notice message={t('advice')} />
      <RowGroup>
        {LEGAL_PAGES.map(page => (
          <Row
            key={page}
            icon={LEGAL_ICONS[page]}
            title={LEGAL_TITLES[page][language]}
            onPress={() => go.push('LegalForm', {page})}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
