import type {PostType} from '@village/contract/posts/post';

import {useMessageTexts} from '../../locales/messages';
import {Notice} from '../../ui/Notice';

export function Advice({type}: {type: PostType}) {
  const t = useMessageTexts();
  return <Notice icon="shield-check-outline" message={t(`${type}Advice`)} />;
}
