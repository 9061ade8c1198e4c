import {defineTexts} from './defineTexts';

export const useImportTexts = defineTexts('imports', {
  title: {fr: 'Importer et exporter', en: 'Import and export'},
  importTitle: {fr: 'Remplir l’annuaire', en: 'Fill the directory'},
  importHelp: {
    fr: 'Prenez la liste des commerces ou des associations que la mairie a déjà, telle qu’elle est. Vous verrez un aperçu avant que rien ne change.',
    en: 'Take the list of merchants or associations that the town hall already has, as it is. You will see a preview before anything changes.',
  },
  formats: {
    fr: 'Excel (XLSX), CSV ou GeoJSON, jusqu’à {{megabytes}} Mo. Le fichier du Répertoire national des associations et les exports d’OpenStreetMap sont reconnus.',
    en: 'Excel (XLSX), CSV or GeoJSON, up to {{megabytes}} MB. Files from the national register of associations (RNA) and from OpenStreetMap are recognised.',
  },
  choose: {fr: 'Choisir un fichier', en: 'Choose a file'},
  reading: {
    fr: 'Lecture du fichier… Un gros fichier peut prendre une minute.',
    en: 'Reading the file… A large one can take a minute.',
  },
  unreadable: {
    fr: 'Impossible de lire « {{name}} »',
    en: '“{{name}}” could not be read',
  },
  lastTitle: {fr: 'Dernier import', en: 'Last import'},
  created_zero: {fr: 'Aucune fiche créée', en: 'No entry created'},
  created_one: {fr: '{{count}} fiche créée', en: '{{count}} entry created'},
  created_other: {
    fr: '{{count}} fiches créées',
    en: '{{count}} entries created',
  },
  updated_one: {fr: '{{count}} mise à jour', en: '{{count}} updated'},
  updated_other: {fr: '{{count}} mises à jour', en: '{{count}} updated'},
  unchanged_one: {fr: '{{count}} inchangée', en: '{{count}} unchanged'},
  unchanged_other: {fr: '{{count}} inchangées', en: '{{count}} unchanged'},
  skipped_one: {fr: '{{count}} ligne ignorée', en: '{{count}} row skipped'},
  skipped_other: {
    fr: '{{count}} lignes ignorées',
    en: '{{count}} rows skipped',
  },
  undo: {fr: 'Annuler cet import', en: 'Undo this import'},
  undoTitle: {fr: 'Annuler cet import ?', en: 'Undo this import?'},
  undoMessage: {
    fr: 'Les fiches qu’il a créées seront retirées et celles qu’il a modifiées seront remises comme avant. Ce qui a été retouché depuis est conservé.',
    en: 'The entries that it created will be removed, and those that it changed will be put back. Anything edited since is kept.',
  },
  undoConfirm: {fr: 'Oui, annuler l’import', en: 'Yes, undo it'},
  undoRefuse: {fr: 'Non, le garder', en: 'No, keep it'},
  undone: {fr: 'Import annulé', en: 'Import undone'},
  removed_zero: {fr: 'Aucune fiche retirée', en: 'No entry removed'},
  removed_one: {fr: '{{count}} fiche retirée', en: '{{count}} entry removed'},
  removed_other: {
    fr: '{{count}} fiches retirées',
    en: '{{count}} entries removed',
  },
  restored_one: {fr: '{{count}} remise comme avant', en: '{{count}} put back'},
  restored_other: {
    fr: '{{count}} remises comme avant',
    en: '{{count}} put back',
  },
  kept_one: {
    fr: '{{count}} conservée, car retouchée depuis',
    en: '{{count}} kept, as it was worked on since',
  },
  kept_other: {
    fr: '{{count}} conservées, car retouchées depuis',
    en: '{{count}} kept, as they were worked on since',
  },
  exportTitle: {fr: 'Exporter l’annuaire', en: 'Export the directory'},
  exportHelp: {
    fr: 'Toutes les fiches dans un fichier CSV, qui s’ouvre dans Excel et se réimporte ici.',
    en: 'Every entry in a CSV file, which opens in Excel and imports back here.',
  },
  export: {fr: 'Télécharger le fichier', en: 'Download the file'},
  doneTitle: {fr: 'Import terminé', en: 'Import finished'},
  toCheck: {fr: 'À savoir', en: 'Worth knowing'},
  seeDirectory: {fr: 'Voir l’annuaire', en: 'See the directory'},
  finish: {fr: 'Terminer', en: 'Done'},
  row: {fr: 'Ligne {{row}}', en: 'Row {{row}}'},
});
