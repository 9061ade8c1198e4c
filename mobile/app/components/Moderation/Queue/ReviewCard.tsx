import {describeReason, tally} from '@village/contract/moderation/reasons';
import type {
  HiddenItem,
  QueuedReport,
} from '@village/contract/moderation/report';

import {joinParts} from '../../../common/format';
import {useModerationTexts} from '../../../locales/moderation';
import {useLanguage} from '../../../locales/useLanguage';
import {Card} from '../../../ui/Card';
import {Notice} from '../../../ui/Notice';
import {PhotoPager} from '../../../ui/PhotoPager';
import {Text} from '../../../ui/Text';
import {ReviewActions} from './ReviewActions';

interface Props {
  entry: QueuedReport | HiddenItem;
  reasons: string[];
  isWaiting?: boolean;
}

export function ReviewCard({entry, reasons, isWaiting = false}: Props) {
  const t = useModerationTexts();
  const language = useLanguage();
  const {title, text, photos, hidden, author} = entry.item;
  const type = t(entry.itemType);
  const lines = tally(reasons).map(
    ({reason, count}) =>
      describeReason(reason, language) + (count > 1 ? ` (${count})` : ''),
  );

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {title || type}
      </Text>
      <Text variant="secondary" tone="muted">
        {joinParts(
          title && type,
          author && t('by', {name: author.displayName}),
          author?.barred && t('barred'),
        )}
      </Text>
      <Text variant="label" tone={hidden ? 'danger' : 'success'}>
        {t(hidden ? 'isHidden' : 'isVisible')}
      </Text>
      {photos.length > 0 && (
        <PhotoPager urls={photos} icon="image-outline" label={title} />
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      {lines.length > 0 && (
        <Notice
          icon="flag-outline"
          title={
            isWaiting ? t('reports', {count: reasons.length}) : t('reason')
          }
          message={lines.join('\n')}
        />
      )}
      <ReviewActions entry={entry} isWaiting={isWaiting} />
    </Card>
  );
}
