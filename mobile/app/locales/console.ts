import {defineTexts} from './defineTexts';

export const useConsoleTexts = defineTexts('console', {
  title: {fr: 'Espace mairie', en: 'Operator console'},
  queues: {fr: 'À traiter', en: 'Waiting for you'},
  tools: {fr: 'Gérer {{village}}', en: 'Manage {{village}}'},
});
