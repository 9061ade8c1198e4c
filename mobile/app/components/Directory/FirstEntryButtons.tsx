import type {EntryKind} from '@village/contract/directory/entry';

import {WriteButton} from '../../common/WriteButton';
import {useDirectoryTexts} from '../../locales/directory';
import {useGo} from '../../navigation/useGo';

/** The operator's two ways to fill an empty directory. */
export function FirstEntryButtons({kind}: {kind?: EntryKind}) {
  const t = useDirectoryTexts();
  const go = useGo();
  return (
    <>
      <WriteButton
        icon="plus"
        label={t('addEntry')}
        onPress={() => go.push('EntryForm', {kind})}
      />
      <WriteButton
        variant="outline"
        icon="file-upload-outline"
        label={t('importFile')}
        onPress={() => go.push('Import')}
      />
    </>
  );
}
