export const FOOD_WORDS = {
  bakery: {
    names: 'boulanger, boulangère, boulangerie pâtisserie, fournil, baker',
    needs:
      'pain baguette croissant viennoiserie brioche chocolatine gâteau tarte galette sandwich levain fougasse bread loaf cake pastry',
  },
  pastry: {
    names:
      'pâtissier, chocolatier, confiserie, confiseur, patisserie, confectionery, chocolate',
    needs:
      'gâteau tarte dessert chocolat bonbon macaron dragée glace biscuit bûche sweets candy pastry',
    sorts: 'glacier, biscuiterie',
  },
  butcher: {
    names: 'boucher, charcutier, boucherie charcuterie, volailler',
    needs:
      'viande bœuf veau porc agneau poulet volaille steak rôti saucisse saucisson jambon boudin andouillette terrine pâté rillettes merguez barbecue meat beef pork chicken sausage ham',
    sorts: 'rôtisserie, triperie',
  },
  fishmonger: {
    names: 'poissonnier, ostréiculteur, mareyeur, écailler, seafood',
    needs:
      'poisson huître moule crevette coquillage crustacé saumon truite fruits mer fish oyster',
  },
  greengrocer: {
    names: 'fruits et légumes',
    needs:
      'fruit légume pomme tomate salade carotte fraise patate vegetable apple',
  },
  cheese: {
    names: 'fromager, crémerie, crémier, laiterie, dairy',
    needs: 'fromage lait beurre yaourt crème chèvre raclette milk butter',
  },
  grocery: {
    names:
      'épicier, épicerie fine, supérette, alimentation, alimentation générale, grocer, convenience, deli',
    needs:
      'courses provisions nourriture lait œuf beurre farine pâtes riz sucre huile conserve boisson supermarché lessive couches papier toilette gaz bouteille fruit légume groceries food milk egg',
    sorts: 'magasin bio, vrac, multiservices',
  },
  supermarket: {
    names: 'hypermarché, grande surface, grande distribution',
    needs:
      'courses provisions alimentation épicerie nourriture lait œuf beurre farine boisson lessive couches papier toilette gaz bouteille riz sucre huile croquettes fruit légume drive groceries food milk egg',
    sorts: 'surgelés',
  },
  wine: {
    names: 'caviste, cave, vigneron, viticulteur, domaine viticole, winery',
    needs:
      'vin bière champagne alcool cidre whisky bouteille dégustation spiritueux beer',
    sorts:
      'microbrasserie, brasseur, brasserie artisanale, distillerie, cidrerie, torréfacteur, brewery',
  },
  farm: {
    names:
      'agriculteur, agricultrice, maraîcher, maraîchage, éleveur, élevage, exploitation agricole, vente directe, circuit court, farm, farmer',
    needs:
      'légume fruit tomate salade pomme fraise patate œuf miel lait fromage volaille panier bio terroir local honey egg vegetable',
    sorts: 'apiculteur, arboriculteur, cueillette, amap',
  },
  market: {
    names: 'halles, marché de producteurs',
    needs: 'étal forain légume fruit stall',
  },
  caterer: {
    names: 'catering, chef à domicile',
    needs:
      'buffet réception mariage banquet plateau repas plat cocktail wedding',
  },
  restaurant: {
    names: 'restaurateur, restauration, resto, auberge, brasserie, bistrot',
    needs:
      'manger déjeuner dîner repas menu plat ouvrier faim midi crêpe terrasse eat lunch dinner meal food hungry',
    sorts: 'crêperie, grill, guinguette, bar restaurant',
  },
  takeaway: {
    names:
      'pizzeria, restauration rapide, snack, kebab, sandwicherie, fast food',
    needs:
      'manger déjeuner dîner repas faim pizza burger frite sandwich tacos restaurant resto eat lunch dinner hungry chips',
    sorts: 'food truck, friterie',
  },
  cafe: {
    names:
      'pub, salon de thé, buvette, débit de boissons, tea room, coffee shop',
    needs:
      'boire verre bière apéro apéritif thé terrasse bistrot soif drink beer coffee',
    sorts: 'pmu',
  },
};
