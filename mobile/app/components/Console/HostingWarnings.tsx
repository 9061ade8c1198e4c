import {useConsoleTexts} from '../../locales/console';
import {useRead} from '../../services/api/useRead';
import {Notice} from '../../ui/Notice';

export function HostingWarnings() {
  const t = useConsoleTexts();
  const {data} = useRead('GET /villages/:slug/hosting');

  return (
    <>
      {data?.isBackupStale && (
        <Notice
          tone="danger"
          title={t('staleBackup')}
          message={t('staleBackupAdvice')}
        />
      )}
      {data && !data.sendsMail && (
        <Notice
          icon="email-off-outline"
          title={t('noMail')}
          message={t('noMailAdvice')}
        />
      )}
    </>
  );
}
