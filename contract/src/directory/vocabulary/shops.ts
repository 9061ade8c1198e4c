export const SHOPS_WORDS = {
  newsagent: {
    names:
      'buraliste, bureau de tabac, maison de la presse, cigarette électronique, vape, tobacco',
    needs:
      'journal magazine cigarette clope timbre fiscal loto gratter fdj briquet vapoteuse newspaper stamp lottery',
  },
  books: {
    names: 'libraire, bouquiniste, bookshop, bookstore',
    needs: 'livre roman bd manga cahier stylo fournitures lire',
  },
  florist: {
    names: 'fleurs',
    needs: 'bouquet rose plante muguet gerbe chrysanthème flower',
  },
  clothes: {
    names: 'prêt à porter, habillement, mode, clothing, fashion',
    needs:
      'habit robe pantalon pull chemise manteau jean fringues habiller dress',
    sorts: 'lingerie, friperie',
  },
  shoes: {
    names: 'chausseur, maroquinier',
    needs: 'basket botte sandale chausson sac cuir valise bag',
  },
  jewellery: {
    names: 'bijoutier, joaillier, horloger, horlogerie, jewelry, jewellery',
    needs: 'bijou bague collier bracelet alliance montre watch ring',
  },
  gifts: {
    names: 'jouets, souvenirs, carterie, solderie, toys',
    needs: 'jeu jouet bougie vaisselle present',
  },
  furniture: {
    names: 'ameublement, déco, literie, décorateur, décoratrice, luminaires',
    needs: 'canapé lit matelas fauteuil rideau tapis lampe sofa bed',
    sorts: 'cuisiniste, tapissier',
  },
  antiques: {
    names:
      'brocanteur, antiquaire, antiquités, dépôt vente, ressourcerie, recyclerie, seconde main',
    needs: 'chiner ancien vintage débarras',
  },
  hardware: {
    names: 'quincaillerie, droguerie, outillage, location de matériel',
    needs:
      'outil clé vis clou peinture perceuse ampoule ciment planche brico tools',
  },
  'garden-centre': {
    names:
      'pépinière, pépiniériste, horticulteur, horticulture, motoculture, graineterie',
    needs:
      'jardin plante graine semis terreau engrais arbre tondeuse tronçonneuse croquettes plant seeds',
  },
  pets: {
    names: 'toiletteur, toiletteuse',
    needs: 'animal chien chat croquettes litière dog cat',
    sorts: 'pension canine, éducateur canin, chenil',
  },
  electronics: {
    names: 'électronique, hifi, electronics',
    needs:
      'télé télévision tv frigo réfrigérateur four lave linge vaisselle machine aspirateur fridge',
    sorts: 'antenniste',
  },
  'sports-shop': {
    names: 'magasin de sport, articles de pêche',
    needs: 'pêche chasse randonnée ballon raquette',
    sorts: 'armurerie',
  },
  crafts: {
    names:
      'artisanat, artisan d’art, galerie d’art, artiste, créateur, créatrice, gallery',
    needs: 'céramique tableau sculpture exposition pottery',
    sorts: 'potier, poterie, céramiste, sculpteur, encadreur',
  },
  other: {
    names:
      'autre, autres, divers, commerce, commerçant, artisan, entreprise, services, magasin, boutique, other, shop',
    needs: '',
  },
};
