import {defineTexts} from './defineTexts';

export const useSightingTexts = defineTexts('sightings', {
  sawIt: {fr: 'Je l’ai vu', en: 'I saw it'},
  onlyOwner: {
    fr: 'Seul son propriétaire lira votre témoignage, signé de votre nom.',
    en: 'Only its owner will read your sighting, signed with your name.',
  },
  place: {fr: 'Où ?', en: 'Where?'},
  placeExample: {fr: 'Derrière l’église', en: 'Behind the church'},
  when: {fr: 'Quand ?', en: 'When?'},
  note: {fr: 'Précisions', en: 'Details'},
  noteExample: {
    fr: 'Direction prise, état…',
    en: 'Which way it went, how it looked…',
  },
  photo: {fr: 'Photo', en: 'Photo'},
  addPhoto: {fr: 'Ajouter une photo', en: 'Add a photo'},
  send: {fr: 'Envoyer', en: 'Send'},
  sent: {
    fr: 'Merci ! Son propriétaire est prévenu.',
    en: 'Thank you! Its owner has been told.',
  },
  timeline: {fr: 'Témoignages', en: 'Sightings'},
  earlier: {fr: 'Voir les plus anciens', en: 'Show earlier ones'},
  remove: {
    fr: 'Retirer le témoignage « {{place}} »',
    en: 'Remove the sighting “{{place}}”',
  },
  removeTitle: {fr: 'Retirer ce témoignage ?', en: 'Remove this sighting?'},
});
