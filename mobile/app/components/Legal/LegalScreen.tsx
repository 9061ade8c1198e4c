import {ReadingScreen} from '../../common/ReadingScreen';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useLegalTexts} from '../../locales/legal';
import {useLanguage} from '../../locales/useLanguage';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {Button} from '../../ui/Button';
import {Text} from '../../ui/Text';
import {Prose} from './Prose';
import {useLegalPage} from './useLegalPage';

export function LegalScreen({page}: ScreenProps<'Legal'>) {
  const t = useLegalTexts();
  const go = useGo();
  const language = useLanguage();
  const format = useFormat(useVillage().clock);

  return (
    <ReadingScreen {...useLegalPage(page)}>
      {({text, editedAt}) => (
        <>
          {page === 'contact' && (
            <Button
              icon="town-hall"
              variant="outline"
              label={t('townHall')}
              onPress={() => go.push('About')}
            />
          )}
          <Prose text={text[language] || text.fr} />
          {editedAt && (
            <Text variant="secondary" tone="muted">
              {t('editedOn', {day: format.date(editedAt, 'full')})}
            </Text>
          )}
        </>
      )}
    </ReadingScreen>
  );
}
