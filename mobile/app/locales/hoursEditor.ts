import {defineTexts} from './defineTexts';

export const useHoursEditorTexts = defineTexts('hoursEditor', {
  gridHint: {
    fr: 'Touchez un jour pour indiquer ses horaires.',
    en: 'Tap a day to set its hours.',
  },
  restOfYear: {fr: 'Le reste de l’année', en: 'The rest of the year'},
  openThatDay: {fr: 'Ouvert ce jour-là', en: 'Open on this day'},
  from: {fr: 'Ouverture, plage {{number}}', en: 'Opens, period {{number}}'},
  to: {fr: 'Fermeture, plage {{number}}', en: 'Closes, period {{number}}'},
  addSlot: {fr: 'Ajouter une plage horaire', en: 'Add a period'},
  removeSlot: {
    fr: 'Retirer la plage {{number}}',
    en: 'Remove period {{number}}',
  },
  nextDay: {fr: 'Ferme le lendemain', en: 'Closes the next day'},
  anyTime: {
    fr: 'Sur rendez-vous, sans horaire fixe',
    en: 'By appointment, at no set time',
  },
  missingTime: {
    fr: 'Indiquez l’heure d’ouverture et l’heure de fermeture.',
    en: 'Give both the opening and the closing time.',
  },
  sameTimes: {
    fr: 'La fermeture doit différer de l’ouverture. Pour 24 h/24, indiquez minuit deux fois.',
    en: 'The closing time must differ from the opening time. For 24 hours, give midnight twice.',
  },
  overlap: {
    fr: 'Deux plages se chevauchent.',
    en: 'Two periods overlap.',
  },
  copyTo: {fr: 'Mêmes horaires le', en: 'Same hours on'},
  apply: {fr: 'Valider', en: 'Done'},
  dropChanges: {
    fr: 'Abandonner ces horaires ?',
    en: 'Discard these hours?',
  },
  drop: {fr: 'Abandonner', en: 'Discard'},
  holidaysUnsaid: {fr: 'Cela dépend', en: 'It varies'},
  holidaysUsual: {fr: 'Comme d’habitude', en: 'As usual'},
  holidaysSpecial: {fr: 'Horaires particuliers…', en: 'Special hours…'},
  addSeason: {
    fr: 'Ajouter une période (été, hiver…)',
    en: 'Add a season (summer, winter…)',
  },
  season: {fr: 'Période de l’année', en: 'Season'},
  changeDates: {fr: 'Changer les dates', en: 'Change the dates'},
  removeSeason: {fr: 'Retirer cette période', en: 'Remove this season'},
  firstDay: {fr: 'Premier jour', en: 'First day'},
  firstMonth: {fr: 'Mois de début', en: 'First month'},
  lastDay: {fr: 'Dernier jour', en: 'Last day'},
  lastMonth: {fr: 'Mois de fin', en: 'Last month'},
  everyYear: {
    fr: 'Ces dates reviennent chaque année.',
    en: 'These dates come back every year.',
  },
  exceptions: {fr: 'Exceptions', en: 'Exceptions'},
  removeException: {fr: 'Retirer : {{days}}', en: 'Remove: {{days}}'},
  useWords: {
    fr: 'Écrire les horaires en toutes lettres',
    en: 'Write the hours in words',
  },
  useGrid: {fr: 'Remplir plutôt une grille', en: 'Fill in a grid instead'},
  wordsPlaceholder: {
    fr: 'Du mardi au samedi 9h-12h et 14h-19h',
    en: 'In French: du mardi au samedi 9h-12h et 14h-19h',
  },
  shownAsTyped: {
    fr: 'Ce texte s’affichera tel quel, sans « ouvert » ni « fermé ».',
    en: 'This text will show as typed, with no “open” or “closed”.',
  },
  understood: {fr: 'Voici ce qui a été compris :', en: 'Understood as:'},
  beyondGrid: {
    fr: 'Ces horaires n’entrent pas dans une grille. Ils sont conservés tels quels.',
    en: 'These hours do not fit a grid. They are kept as they are.',
  },
  replacing: {
    fr: 'Ce que vous indiquez ici remplace les anciens horaires.',
    en: 'What you set here replaces the earlier hours.',
  },
  restore: {
    fr: 'Revenir aux anciens horaires',
    en: 'Go back to the earlier hours',
  },
});
