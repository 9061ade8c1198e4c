import {useImportTexts} from '../../locales/imports';
import {Screen} from '../../ui/Screen';
import {ExportCard} from './ExportCard';
import {FileCard} from './FileCard';
import {LastImportSection} from './LastImportSection';

export function ImportScreen() {
  const t = useImportTexts();
  return (
    <Screen title={t('title')} ground="backdrop" scroll>
      <FileCard />
      <LastImportSection />
      <ExportCard />
    </Screen>
  );
}
