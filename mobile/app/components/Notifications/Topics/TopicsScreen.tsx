import {useHomeSlug} from '../../../common/homeVillage';
import {useSlug} from '../../../common/useSlug';
import {useTopicTexts} from '../../../locales/topics';
import {Screen} from '../../../ui/Screen';
import {Text} from '../../../ui/Text';
import {EmailSetting} from './EmailSetting';
import {FollowedEntries} from './FollowedEntries';
import {OtherVillages} from './OtherVillages';
import {PermissionNotice} from './PermissionNotice';
import {VillageTopics} from './VillageTopics';

export function TopicsScreen() {
  const t = useTopicTexts();
  const slug = useSlug();
  const home = useHomeSlug() ?? slug;
  return (
    <Screen title={t('title')} scroll>
      <PermissionNotice />
      <VillageTopics slug={home} />
      <FollowedEntries />
      <OtherVillages home={home} />
      <EmailSetting />
      <Text variant="secondary" tone="muted">
        {t('delay')}
      </Text>
    </Screen>
  );
}
