export const CLUBS_WORDS = {
  sport: {
    names:
      'club sportif, association sportive, sportif, sportive, omnisports, multisports',
    needs: 'bouger exercise',
    sorts:
      'athlétisme, natation, cyclisme, cyclotourisme, équitation, escalade, tir à l’arc, ski, canoë, kayak, spéléologie',
  },
  football: {
    names: 'foot, futsal, football club, soccer',
    needs: 'ballon sportif',
  },
  'team-sport': {
    names: '',
    needs: 'ballon sportif',
    sorts: 'basket, basketball, handball, hand, rugby, volley, volleyball',
  },
  'racket-sport': {
    names: '',
    needs: 'sportif',
    sorts: 'tennis, badminton, tennis de table, ping pong, padel, squash',
  },
  'martial-arts': {
    names: 'sports de combat',
    needs: 'dojo sportif',
    sorts: 'judo, karaté, aïkido, taekwondo, boxe, escrime, jujitsu',
  },
  fitness: {
    names: 'gymnastique, relaxation',
    needs: 'forme sportif',
    sorts: 'yoga, pilates, zumba, musculation, qi gong, tai chi, sophrologie',
  },
  hiking: {
    names: 'rando, marche, marche nordique, randonneurs, walking',
    needs: 'marcher balade promenade sentier sportif walk',
  },
  boules: {
    names: 'boule, bouliste, boule de fort, boule lyonnaise',
    needs: 'sportif',
  },
  culture: {
    names: 'culturel, culturelle',
    needs: 'spectacle sortie',
    sorts:
      'cinéma, lecture, bibliothèque, littérature, festival, langues, radio',
  },
  music: {
    names: 'chorale, chœur, choir',
    needs: 'chanter instrument solfège concert musicien sing',
    sorts: 'fanfare, harmonie, orchestre, école de musique',
  },
  dance: {
    names: 'dancing',
    needs: 'danser bal',
    sorts: 'folklore, country',
  },
  theatre: {
    names: 'troupe, spectacle vivant, drama',
    needs: 'spectacle scène comédien acting',
    sorts: 'cirque, improvisation',
  },
  arts: {
    names: 'arts plastiques, peinture, dessin, artisanat',
    needs: 'créer atelier',
    sorts:
      'photo, photographie, poterie, couture, tricot, patchwork, sculpture',
  },
  heritage: {
    names: 'traditions',
    needs: 'monument historique',
    sorts: 'généalogie, archéologie, musée',
  },
  festivities: {
    names: 'comité des fêtes, comité d’animation, foyer rural',
    needs: 'loto bal kermesse brocante grenier party',
    sorts: 'jumelage, carnaval',
  },
  games: {
    names: 'club de loisirs, jeux de société',
    needs: 'jouer cartes',
    sorts:
      'échecs, belote, tarot, bridge, scrabble, modélisme, ludothèque, collectionneurs, chess',
  },
  seniors: {
    names:
      'seniors, retraités, troisième âge, 3e âge, 3ème âge, aînés ruraux, âge d’or, générations mouvement',
    needs: 'retraite âgée anciens belote elderly retired',
  },
  parents: {
    names:
      'ape, apel, fcpe, ogec, sou des écoles, amicale laïque, éducation, scolaire',
    needs: 'cantine kermesse devoirs',
    sorts: 'formation',
  },
  youth: {
    names:
      'jeunes, famille, familles rurales, centre de loisirs, petite enfance, périscolaire',
    needs: 'enfant ado garderie vacances kids child',
    sorts: 'scouts, crèche, mjc',
  },
  solidarity: {
    names:
      'social, action sociale, caritatif, caritative, humanitaire, aide alimentaire, secours',
    needs: 'don donner précarité help donate',
    sorts:
      'banque alimentaire, épicerie solidaire, épicerie sociale, aide à domicile, insertion',
  },
  'health-club': {
    names: 'don du sang, donneurs de sang, médico social',
    needs: 'malade aidant blood',
    sorts: 'secourisme',
  },
  firefighters: {
    names:
      'pompiers, amicale des pompiers, protection civile, sécurité civile, jsp',
    needs: '',
  },
  environment: {
    names: 'écologie, jardin, jardins partagés, jardinage, agriculture',
    needs: 'biodiversité compost potager climat garden',
    sorts: 'amap, apiculture',
  },
  'hunting-fishing': {
    names: 'chasseurs, pêcheurs, acca, aappma, société de chasse',
    needs: 'chasser pêcher gibier',
  },
  animals: {
    names: 'protection animale, refuge, spa, club canin',
    needs: 'chien chat adopter adoption errant dog cat',
  },
  veterans: {
    names: 'fnaca, unc, souvenir français, mémoire',
    needs: 'commémoration',
  },
  'local-life': {
    names: 'quartier, habitants, riverains, citoyenneté, amicale',
    needs: 'voisins neighbours',
    sorts: 'politique, tourisme, logement, défense des droits',
  },
  economy: {
    names:
      'union commerciale, commerçants, artisans, professionnels, développement local',
    needs: 'travail job',
  },
  faith: {
    names: 'paroisse, religion, cultuelle, église, church',
    needs: 'messe catéchisme prière',
  },
  'other-association': {
    names: 'autre, autres, divers, association, club, other',
    needs: '',
  },
};
