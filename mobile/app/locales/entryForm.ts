import {defineTexts} from './defineTexts';

export const useEntryFormTexts = defineTexts('entryForm', {
  newTitle: {fr: 'Nouvelle fiche', en: 'New entry'},
  editTitle: {fr: 'Modifier la fiche', en: 'Edit the entry'},
  saved: {fr: 'Fiche enregistrée', en: 'Entry saved'},
  notYours: {
    fr: 'Vous ne pouvez pas modifier cette fiche',
    en: 'You cannot edit this entry',
  },
  askTownHall: {
    fr: 'Seuls la mairie et ses responsables le peuvent.',
    en: 'Only the town hall and its own publishers can.',
  },
  kind: {fr: 'Type', en: 'Kind'},
  merchant: {fr: 'Commerce ou service', en: 'Merchant'},
  association: {fr: 'Association', en: 'Association'},
  name: {fr: 'Nom', en: 'Name'},
  category: {fr: 'Catégorie', en: 'Category'},
  trade: {fr: 'Activité précise', en: 'Exact trade'},
  merchantTradeHint: {
    fr: 'Affichée à la place de la catégorie. Par exemple : Bar tabac.',
    en: 'Shown in place of the category. For example: Wine bar.',
  },
  associationTradeHint: {
    fr: 'Affichée à la place de la catégorie. Par exemple : Club de judo.',
    en: 'Shown in place of the category. For example: Judo club.',
  },
  description: {fr: 'Description', en: 'Description'},
  logo: {fr: 'Logo ou photo', en: 'Logo or picture'},
  contact: {fr: 'Contact', en: 'Contact'},
  publicContact: {
    fr: 'Tout le monde verra ces coordonnées : demandez l’accord du bénévole si ce sont les siennes.',
    en: 'Everyone will see these details: ask the volunteer first if they are their own.',
  },
  phone: {fr: 'Téléphone', en: 'Phone'},
  email: {fr: 'E-mail', en: 'E-mail'},
  website: {fr: 'Site web', en: 'Website'},
  socialLinks: {fr: 'Réseaux sociaux', en: 'Social links'},
  socialLinksHint: {fr: 'Un lien par ligne.', en: 'One link per line.'},
  place: {fr: 'Lieu', en: 'Place'},
  address: {fr: 'Adresse', en: 'Address'},
  position: {fr: 'Position sur la carte', en: 'Position on the map'},
  positionHint: {
    fr: 'Collez des coordonnées (47.7283, 0.5726) ou un lien de carte.',
    en: 'Paste coordinates (47.7283, 0.5726) or a map link.',
  },
  farAway: {
    fr: 'Ce point est à {{distance}} du village. La latitude vient en premier.',
    en: 'This point is {{distance}} from the village. Latitude comes first.',
  },
  locate: {fr: 'Utiliser ma position', en: 'Use my position'},
  refused: {
    fr: 'L’accès à votre position est refusé. Vous pouvez coller des coordonnées, ou laisser vide.',
    en: 'Access to your position is refused. You can paste coordinates, or leave this empty.',
  },
  failed: {
    fr: 'Votre position est introuvable. Réessayez dehors, ou collez des coordonnées.',
    en: 'Your position cannot be found. Try again outdoors, or paste coordinates.',
  },
  dropOffPoint: {fr: 'Accepte les objets trouvés', en: 'Keeps found objects'},
  dropOffPointHint: {
    fr: 'Avec son accord, les habitants pourront y déposer ce qu’ils trouvent.',
    en: 'With its consent, residents can leave what they find there.',
  },
  active: {fr: 'Visible dans l’annuaire', en: 'Shown in the directory'},
});
