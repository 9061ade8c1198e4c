export const CLUBS_WORDS = {
  sport: {
    names:
      'club sportif, association sportive, sportif, sportive, omnisports, multisports, athlétisme, natation, cyclisme, cyclotourisme, équitation, escalade, tir à l’arc, ski, canoë, kayak, spéléologie',
    needs: 'bouger exercise',
  },
  football: {
    names: 'foot, futsal, football club, soccer',
    needs: 'ballon sportif',
  },
  'team-sport': {
    names: 'basket, basketball, handball, hand, rugby, volley, volleyball',
    needs: 'ballon sportif',
  },
  'racket-sport': {
    names: 'tennis, badminton, tennis de table, ping pong, padel, squash',
    needs: 'sportif',
  },
  'martial-arts': {
    names:
      'judo, karaté, aïkido, taekwondo, boxe, escrime, jujitsu, sports de combat',
    needs: 'dojo sportif',
  },
  fitness: {
    names:
      'gymnastique, yoga, pilates, zumba, musculation, qi gong, tai chi, sophrologie, relaxation',
    needs: 'forme sportif',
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
    names:
      'culturel, culturelle, cinéma, lecture, bibliothèque, littérature, festival, langues, radio',
    needs: 'spectacle sortie',
  },
  music: {
    names:
      'chorale, chœur, fanfare, harmonie, orchestre, école de musique, choir',
    needs: 'chanter instrument solfège concert musicien sing',
  },
  dance: {
    names: 'folklore, country, dancing',
    needs: 'danser bal',
  },
  theatre: {
    names: 'troupe, cirque, spectacle vivant, improvisation, drama',
    needs: 'spectacle scène comédien acting',
  },
  arts: {
    names:
      'arts plastiques, peinture, dessin, photo, photographie, poterie, couture, tricot, patchwork, sculpture, artisanat',
    needs: 'créer atelier',
  },
  heritage: {
    names: 'généalogie, archéologie, musée, traditions',
    needs: 'monument historique',
  },
  festivities: {
    names:
      'comité des fêtes, comité d’animation, foyer rural, jumelage, carnaval',
    needs: 'loto bal kermesse brocante grenier party',
  },
  games: {
    names:
      'club de loisirs, échecs, belote, tarot, bridge, scrabble, jeux de société, modélisme, ludothèque, collectionneurs, chess',
    needs: 'jouer cartes',
  },
  seniors: {
    names:
      'seniors, retraités, troisième âge, aînés ruraux, âge d’or, générations mouvement',
    needs: 'retraite âgée anciens elderly retired',
  },
  parents: {
    names:
      'ape, apel, fcpe, ogec, sou des écoles, amicale laïque, éducation, formation, scolaire',
    needs: 'cantine kermesse devoirs',
  },
  youth: {
    names:
      'jeunes, famille, familles rurales, mjc, scouts, centre de loisirs, crèche, petite enfance, périscolaire',
    needs: 'enfant ado garderie vacances kids child',
  },
  solidarity: {
    names:
      'social, action sociale, caritatif, caritative, humanitaire, aide alimentaire, banque alimentaire, épicerie solidaire, épicerie sociale, insertion, aide à domicile, secours',
    needs: 'don donner précarité help donate',
  },
  'health-club': {
    names: 'don du sang, donneurs de sang, secourisme, médico social',
    needs: 'malade aidant blood',
  },
  firefighters: {
    names:
      'pompiers, amicale des pompiers, protection civile, sécurité civile, jsp',
    needs: '',
  },
  environment: {
    names:
      'écologie, jardin, jardins partagés, jardinage, agriculture, amap, apiculture',
    needs: 'biodiversité compost potager climat garden',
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
    names:
      'quartier, habitants, riverains, citoyenneté, amicale, défense des droits, politique, tourisme, logement',
    needs: 'voisins neighbours',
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
