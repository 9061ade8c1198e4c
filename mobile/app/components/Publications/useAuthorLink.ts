import type {Publication} from '@village/contract/publications/publication';

import {usePublicationTexts} from '../../locales/publications';
import {useGo} from '../../navigation/useGo';

/** Who published it, and the way to their page. */
export function useAuthorLink({entryId, entryName}: Publication) {
  const t = usePublicationTexts();
  const go = useGo();
  return {
    name: entryName ?? t('townHall'),
    open: () => (entryId ? go.push('Entry', {id: entryId}) : go.push('About')),
  };
}
