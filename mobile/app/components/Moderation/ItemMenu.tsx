import type {ItemType} from '@village/contract/moderation/report';
import {useState} from 'react';

import {useRequireUser} from '../../auth/useRequireUser';
import {useRole} from '../../auth/useRole';
import {useIsOffline} from '../../common/useIsOffline';
import {useSlug} from '../../common/useSlug';
import {useModerationTexts} from '../../locales/moderation';
import type {MenuItem} from '../../ui/MenuSheet';
import {MoreMenu} from '../../ui/MoreMenu';
import {HideSheet} from './HideSheet';
import {ReportSheet} from './ReportSheet';
import {useBarAction} from './useBarAction';
import {useBlockItem} from './useBlockItem';
import {useRestoreAction} from './useRestoreAction';

interface Props {
  type: ItemType;
  id: string;
  title: string;
  hidden: boolean;
  isOwn: boolean;
  /** The resident who posted it, who can then be blocked or barred. */
  ownerId?: string;
  /** The feature's own actions, which come first. */
  items?: readonly MenuItem[];
}

/** The "more" menu of anything that can be reported or hidden. */
export function ItemMenu({
  type,
  id,
  title,
  hidden,
  isOwn,
  ownerId = '',
  items = [],
}: Props) {
  const t = useModerationTexts();
  const village = useSlug();
  const {isOperator, role} = useRole();
  const requireUser = useRequireUser();
  const disabled = useIsOffline();
  const [sheet, setSheet] = useState<'report' | 'hide' | null>(null);
  const key = {itemType: type, itemId: id};
  const restore = useRestoreAction(key);
  const block = useBlockItem(ownerId);
  const bar = useBarAction(ownerId);

  const hide: MenuItem = {
    label: t('hide'),
    icon: 'eye-off-outline',
    disabled,
    onPress: () => setSheet('hide'),
  };
  const report: MenuItem = {
    label: t('report'),
    icon: 'flag-outline',
    disabled,
    onPress: () => requireUser(() => setSheet('report')),
  };
  const isAnothers = !isOwn && ownerId !== '';
  const offered = [
    isOperator && (hidden ? restore : hide),
    !isOperator && !isOwn && !hidden && report,
    isAnothers && role !== 'guest' && block,
    isAnothers && isOperator && bar,
  ].filter(item => item !== false);
  const close = () => setSheet(null);

  return (
    <>
      <MoreMenu title={title} items={[...items, ...offered]} />
      {sheet === 'report' && (
        <ReportSheet {...key} village={village} onClose={close} />
      )}
      {sheet === 'hide' && <HideSheet {...key} onClose={close} />}
    </>
  );
}
