export const HEADLINES = {
  animal: {
    lost: {fr: 'Animal perdu', en: 'Lost animal'},
    found: {fr: 'Animal trouvé', en: 'Animal found'},
  },
  object: {
    lost: {fr: 'Objet perdu', en: 'Lost object'},
    found: {fr: 'Objet trouvé', en: 'Object found'},
  },
};
