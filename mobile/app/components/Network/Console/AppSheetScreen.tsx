import {useVillage} from '../../../common/useVillage';
import {WriteButton} from '../../../common/WriteButton';
import {useNeighbourTexts} from '../../../locales/neighbours';
import {apiUrl, webUrl} from '../../../services/api/urls';
import {openDocument} from '../../../services/device/files';
import {shareLink} from '../../../services/device/share';
import {Button} from '../../../ui/Button';
import {Screen} from '../../../ui/Screen';
import {Text} from '../../../ui/Text';
import {Thumb} from '../../../ui/Thumb';

export function AppSheetScreen() {
  const t = useNeighbourTexts();
  const {slug, name} = useVillage();
  const url = webUrl(`/${slug}`);

  return (
    <Screen title={t('sheetTitle')} scroll>
      <Thumb icon="qrcode" size="banner" />
      <Text>{t('sheetHint')}</Text>
      <Text variant="strong" selectable>
        {url}
      </Text>
      <WriteButton
        label={t('printSheet')}
        icon="printer-outline"
        onPress={() =>
          openDocument(
            apiUrl('GET /villages/:slug/app-sheet.pdf', {params: {slug}}),
          )
        }
      />
      <Button
        label={t('shareLink')}
        icon="share-variant-outline"
        variant="outline"
        onPress={() => shareLink({title: name, url})}
      />
    </Screen>
  );
}
