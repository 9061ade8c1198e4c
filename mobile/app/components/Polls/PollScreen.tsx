import {useRole} from '../../auth/useRole';
import {DeleteButton} from '../../common/DeleteButton';
import {ReadingScreen} from '../../common/ReadingScreen';
import {useIsOffline} from '../../common/useIsOffline';
import {withListed} from '../../common/withListed';
import {usePollTexts} from '../../locales/polls';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import {useWrite} from '../../services/api/useWrite';
import {IconButton} from '../../ui/IconButton';
import {Ballot} from './Ballot';

export function PollScreen({id}: ScreenProps<'Poll'>) {
  const t = usePollTexts();
  const go = useGo();
  const {isOperator} = useRole();
  const isOffline = useIsOffline();
  const list = usePages('GET /villages/:slug/polls');
  const reading = withListed(
    useRead('GET /villages/:slug/polls/:id', {params: {id}}),
    id,
    list.data?.items,
  );
  const remove = useWrite('DELETE /villages/:slug/polls/:id', {
    onDone: go.back,
  });

  return (
    <ReadingScreen
      reading={reading}
      title={t('poll')}
      missing={t('missing')}
      actions={
        isOperator &&
        reading.data && (
          <IconButton
            icon="pencil-outline"
            label={t('editTitle')}
            disabled={isOffline}
            onPress={() => go.push('PollForm', {id})}
          />
        )
      }>
      {poll => (
        <>
          <Ballot poll={poll} />
          {isOperator && (
            <DeleteButton
              question={t('deleteQuestion')}
              disabled={remove.disabled}
              onDelete={() => remove.send({params: {id}})}
            />
          )}
        </>
      )}
    </ReadingScreen>
  );
}
