export const SHOPS_WORDS = {
  newsagent: {
    names:
      'buraliste, bureau de tabac, maison de la presse, cigarette électronique, vape, tobacco',
    needs:
      'journal magazine cigarette clope timbre loto fdj briquet vapoteuse newspaper stamp lottery',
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
    names:
      'prêt à porter, habillement, mode, lingerie, friperie, clothing, fashion',
    needs:
      'habit robe pantalon pull chemise manteau jean fringues habiller dress',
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
    names:
      'ameublement, déco, literie, cuisiniste, tapissier, décorateur, décoratrice, luminaires',
    needs: 'canapé lit matelas fauteuil rideau tapis lampe sofa bed',
  },
  antiques: {
    names:
      'brocanteur, antiquaire, antiquités, dépôt vente, ressourcerie, recyclerie, seconde main',
    needs: 'chiner ancien vintage débarras',
  },
  hardware: {
    names: 'quincaillerie, droguerie, outillage, location de matériel',
    needs:
      'outil vis clou peinture perceuse ampoule ciment planche brico tools',
  },
  'garden-centre': {
    names:
      'pépinière, pépiniériste, horticulteur, horticulture, motoculture, graineterie',
    needs:
      'jardin plante graine semis terreau engrais arbre tondeuse tronçonneuse plant seeds',
  },
  pets: {
    names: 'toiletteur, toiletteuse, pension canine, éducateur canin, chenil',
    needs: 'animal chien chat croquettes litière dog cat',
  },
  electronics: {
    names: 'électronique, hifi, antenniste, electronics',
    needs:
      'télé télévision tv frigo réfrigérateur four lave linge vaisselle machine aspirateur fridge',
  },
  'sports-shop': {
    names: 'magasin de sport, armurerie, articles de pêche',
    needs: 'pêche chasse randonnée ballon raquette',
  },
  crafts: {
    names:
      'artisanat, artisan d’art, galerie d’art, potier, poterie, céramiste, artiste, sculpteur, encadreur, créateur, créatrice, gallery',
    needs: 'céramique tableau sculpture exposition pottery',
  },
  other: {
    names:
      'autre, autres, divers, commerce, commerçant, artisan, entreprise, services, magasin, boutique, other, shop',
    needs: '',
  },
};
