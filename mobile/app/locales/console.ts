import {defineTexts} from './defineTexts';

export const useConsoleTexts = defineTexts('console', {
  title: {fr: 'Espace mairie', en: 'Operator console'},
  firstSteps: {fr: 'Pour bien démarrer', en: 'To get started'},
  fillDirectory: {fr: 'Remplir l’annuaire', en: 'Fill the directory'},
  fillDirectoryHow: {
    fr: 'Fiche par fiche, ou avec le fichier Excel de la mairie.',
    en: 'Entry by entry, or from the town hall’s Excel file.',
  },
  addNumbers: {
    fr: 'Ajouter les numéros d’urgence',
    en: 'Add the emergency numbers',
  },
  addNumbersHow: {
    fr: 'Un bouton ajoute le 15, le 17, le 18 et les autres.',
    en: 'One button adds 15, 17, 18 and the others.',
  },
  introduce: {fr: 'Présenter le village', en: 'Introduce the village'},
  introduceHow: {
    fr: 'Un mot d’accueil, le téléphone et les horaires de la mairie.',
    en: 'A word of welcome, and the town hall’s phone and hours.',
  },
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
