import {defineTexts} from './defineTexts';

export const useConsoleTexts = defineTexts('console', {
  title: {fr: 'Espace mairie', en: 'Operator console'},
  staleBackup: {fr: 'Sauvegarde en retard', en: 'Backup overdue'},
  staleBackupAdvice: {
    fr: 'Aucune sauvegarde automatique n’a réussi depuis plus de deux jours. Prévenez la personne qui héberge le site.',
    en: 'No automatic backup has succeeded for over two days. Tell the person who hosts the site.',
  },
  noMail: {fr: 'Les e-mails ne sont pas activés', en: 'E-mail is not set up'},
  noMailAdvice: {
    fr: 'Un habitant qui oublie son mot de passe ne peut pas le changer seul. Demandez à la personne qui héberge le site de les activer.',
    en: 'Residents who forget their password cannot reset it by themselves. Ask the person who hosts the site to set it up.',
  },
});
