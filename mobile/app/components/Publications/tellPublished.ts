import {usePublicationTexts} from '../../locales/publications';
import {showToast} from '../../ui/showToast';

/** Says so, and says when a push that was asked for did not go out. */
export function tellPublished(
  {pushSent}: {pushSent: boolean},
  askedForPush: boolean | undefined,
): void {
  const {t} = usePublicationTexts;
  if (askedForPush && !pushSent) {
    showToast(t('publishedWithoutPush'));
  } else {
    showToast(t(askedForPush ? 'publishedAndPushed' : 'published'), {
      tone: 'success',
    });
  }
}
