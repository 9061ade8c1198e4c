import {useRole} from '../../auth/useRole';
import {ReadingList} from '../../common/ReadingList';
import {WriteFab} from '../../common/WriteFab';
import {usePollTexts} from '../../locales/polls';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {PollCard} from './PollCard';

export function PollsScreen() {
  const t = usePollTexts();
  const go = useGo();
  const {isOperator} = useRole();
  const polls = usePages('GET /villages/:slug/polls');

  return (
    <Screen
      title={t('title')}
      fab={
        isOperator && (
          <WriteFab label={t('add')} onPress={() => go.push('PollForm')} />
        )
      }>
      <ReadingList
        reading={polls}
        items={polls.data?.items}
        aboveFab={isOperator}
        renderItem={({item}) => <PollCard poll={item} />}
        empty={
          <EmptyState icon="poll" title={t('empty')} message={t('emptyHint')} />
        }
      />
    </Screen>
  );
}
