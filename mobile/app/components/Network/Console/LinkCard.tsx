import type {VillageLink} from '@village/contract/network/network';

import {useNeighbourTexts} from '../../../locales/neighbours';
import {useWrite} from '../../../services/api/useWrite';
import type {Tone} from '../../../styles/theme';
import {Button} from '../../../ui/Button';
import {ButtonRow} from '../../../ui/ButtonRow';
import {useConfirm} from '../../../ui/useConfirm';
import {useVillageWords} from '../useVillageWords';
import {VillageCard} from '../VillageCard';

/** For each status: its colour, and the words for giving and withdrawing consent. */
const STEPS = {
  none: {tone: 'muted', give: 'invite', withdraw: null},
  received: {tone: 'accent', give: 'accept', withdraw: 'decline'},
  sent: {tone: 'muted', give: null, withdraw: 'withdraw'},
  declined: {tone: 'danger', give: 'inviteAgain', withdraw: 'withdraw'},
  linked: {tone: 'success', give: null, withdraw: 'unlink'},
} as const satisfies Record<
  VillageLink['status'],
  {tone: Tone; give: string | null; withdraw: string | null}
>;

export function LinkCard({link}: {link: VillageLink}) {
  const t = useNeighbourTexts();
  const words = useVillageWords();
  const confirm = useConfirm();
  const consent = useWrite('PUT /villages/:slug/links/:otherSlug');
  const refusal = useWrite('DELETE /villages/:slug/links/:otherSlug');
  const {name, status} = link;
  const {tone, give, withdraw} = STEPS[status];
  const call = {params: {otherSlug: link.slug}};

  async function withdrawConsent() {
    const question = {
      title: t('unlinkQuestion', {name}),
      message: t('unlinkHint'),
      confirmLabel: t('unlink'),
      destructive: true,
    };
    if (status !== 'linked' || (await confirm(question))) {
      await refusal.send(call);
    }
  }

  return (
    <VillageCard
      village={link}
      subtitle={words.whereabouts(link)}
      status={status === 'none' ? null : {text: t(status), tone}}
      footer={
        <ButtonRow>
          {withdraw && (
            <Button
              label={t(withdraw)}
              accessibilityLabel={`${t(withdraw)}, ${name}`}
              variant={status === 'received' ? 'outline' : 'text'}
              disabled={refusal.disabled}
              onPress={withdrawConsent}
            />
          )}
          {give && (
            <Button
              label={t(give)}
              accessibilityLabel={`${t(give)}, ${name}`}
              variant={status === 'received' ? 'primary' : 'outline'}
              disabled={consent.disabled}
              onPress={() => consent.send(call)}
            />
          )}
        </ButtonRow>
      }
    />
  );
}
