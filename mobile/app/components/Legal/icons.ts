import type {LegalPageName} from '@village/contract/legal/page';

import type {IconName} from '../../ui/Icon';

export const LEGAL_ICONS: Record<LegalPageName, IconName> = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  contact: 'email-outline',
};
