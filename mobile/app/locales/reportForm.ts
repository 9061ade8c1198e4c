import {defineTexts} from './defineTexts';

export const useReportFormTexts = defineTexts('reportForm', {
  newTitle: {fr: 'Perdu ou trouvé', en: 'Lost or found'},
  kind: {fr: 'Que s’est-il passé ?', en: 'What happened?'},
  lost: {fr: 'J’ai perdu', en: 'I lost'},
  found: {fr: 'J’ai trouvé', en: 'I found'},
  category: {fr: 'Quoi ?', en: 'What?'},
  animal: {fr: 'Un animal', en: 'An animal'},
  object: {fr: 'Un objet', en: 'An object'},
  animalTitle: {
    fr: 'Chatte tigrée, collier rouge',
    en: 'Tabby cat, red collar',
  },
  objectTitle: {fr: 'Trousseau de trois clés', en: 'Ring of three keys'},
  animalDescription: {
    fr: 'Robe, taille, caractère, signes particuliers…',
    en: 'Coat, size, temper, special marks…',
  },
  objectDescription: {
    fr: 'Couleur, marque, signes particuliers…',
    en: 'Colour, brand, special marks…',
  },
  keepOneDetail: {
    fr: 'Gardez un détail pour vous : il permettra de reconnaître le vrai propriétaire.',
    en: 'Keep one detail back: it will tell you who the real owner is.',
  },
  noPapers: {
    fr: 'Ne photographiez jamais des papiers d’identité ni une carte bancaire.',
    en: 'Never photograph identity papers or a bank card.',
  },
  day: {fr: 'Date', en: 'Date'},
  place: {fr: 'Lieu', en: 'Place'},
  placeExample: {fr: 'Près du lavoir', en: 'Near the wash house'},
  dropOff: {fr: 'Où est l’objet ?', en: 'Where is the object?'},
  withMe: {fr: 'Je le garde', en: 'I am keeping it'},
  animalDetails: {
    fr: 'Préciser : espèce, couleurs, puce',
    en: 'Add species, colours or chip',
  },
  objectDetails: {fr: 'Préciser : type, couleurs', en: 'Add type or colours'},
  animalSubject: {fr: 'Espèce', en: 'Species'},
  objectSubject: {fr: 'Type d’objet', en: 'Type of object'},
  colours: {fr: 'Couleurs', en: 'Colours'},
  chip: {fr: 'Numéro de puce ou de tatouage', en: 'Chip or tattoo number'},
  chipHint: {
    fr: 'Personne d’autre ne le verra. Il sert à reconnaître l’animal à coup sûr.',
    en: 'Nobody else will see it. It makes a match certain.',
  },
});
