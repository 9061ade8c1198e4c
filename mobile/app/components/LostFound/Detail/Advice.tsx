import type {LostFound} from '@village/contract/lostfound/report';

import {useReportTexts} from '../../../locales/lostFound';
import {openWebPage} from '../../../services/device/browser';
import {Notice} from '../../../ui/Notice';

const ICAD_SITE = 'https://www.i-cad.fr';

export function Advice({report: {kind, category}}: {report: LostFound}) {
  const t = useReportTexts();
  const isAnimal = category === 'animal';
  return (
    <Notice
      icon="lightbulb-outline"
      title={t('whatNext')}
      message={t(`${kind}${isAnimal ? 'Animal' : 'Object'}Advice`)}
      action={
        isAnimal
          ? {label: t('openIcad'), onPress: () => openWebPage(ICAD_SITE)}
          : undefined
      }
    />
  );
}
