export const SERVICES_WORDS = {
  bank: {
    names: 'distributeur de billets',
    needs:
      'argent retrait retirer dab liquide espèces crédit prêt emprunt immobilier chèque compte cash atm money',
    sorts: 'agence bancaire',
  },
  insurance: {
    names: 'assureur, assurance auto, assurance habitation, mutuelle, courtier',
    needs: 'assurer sinistre constat',
  },
  'estate-agent': {
    names: 'immobilier, agent immobilier, real estate',
    needs:
      'maison appartement logement terrain louer location vendre house flat rent',
    sorts: 'diagnostiqueur',
  },
  legal: {
    names:
      'office notarial, expert comptable, comptabilité, notary, lawyer, solicitor, accountant',
    needs: 'succession testament héritage divorce juridique droit',
    sorts: 'huissier, commissaire de justice',
  },
  architect: {
    names: 'maître d’œuvre, bureau d’études',
    needs: 'plan bornage construire',
  },
  computer: {
    names: 'informaticien, dépannage informatique, agence web',
    needs:
      'ordinateur ordi pc portable smartphone téléphone tablette imprimante internet wifi écran virus laptop',
  },
  laundry: {
    names: 'blanchisserie, teinturerie, repassage, launderette, laundromat',
    needs: 'linge lessive laver couette washing',
  },
  sewing: {
    names:
      'couturier, couturière, retouches, mercerie, cordonnier, tissus, tailor, cobbler',
    needs: 'ourlet fermeture éclair laine fil bouton semelle talon',
  },
  photographer: {
    names: 'photographie, photo, imprimeur, reprographie, graphiste',
    needs: 'identité portrait photocopie impression imprimer flyer',
  },
  funeral: {
    names: 'marbrerie, marbrier, funérarium, undertaker',
    needs: 'obsèques enterrement décès deuil cercueil crémation funéraire',
  },
  childcare: {
    names:
      'crèche, micro crèche, assistante maternelle, nounou, garderie, halte garderie, centre de loisirs, périscolaire, nursery, childminder',
    needs: 'bébé garde garder babysitter nourrice baby',
  },
  lodging: {
    names:
      'hôtel, gîte, chambre d’hôtes, camping, location de vacances, bed and breakfast, campsite, guest house',
    needs: 'dormir nuit loger séjour vacances airbnb bnb sleep room stay',
  },
  cinema: {
    names: 'ciné, théâtre, salle de spectacle, theatre',
    needs: 'film séance concert sortie movie',
  },
  museum: {
    names: 'monument, site touristique',
    needs: 'visiter exposition patrimoine sortie',
    sorts: 'château, église, abbaye',
  },
  'sports-venue': {
    names: 'salle de sport, gym',
    needs: 'fitness musculation',
    sorts:
      'piscine, gymnase, stade, centre équestre, golf, base de loisirs, bowling, coach sportif, swimming pool',
  },
  'town-hall': {
    names: 'secrétariat de mairie, city hall',
    needs:
      'maire état civil acte naissance mariage urbanisme permis construire cadastre pacs identité passeport élection électorale recensement cimetière papiers mayor passport',
    sorts: 'hôtel de ville',
  },
  'post-office': {
    names:
      'la poste, bureau de poste, agence postale, relais poste, point relais, relais colis',
    needs:
      'courrier lettre colis timbre recommandé envoyer poster parcel letter stamp mail',
  },
  school: {
    names:
      'école primaire, école maternelle, école élémentaire, groupe scolaire, enseignement',
    needs: 'cantine classe rentrée scolarité élève',
    sorts: 'collège, lycée, formation',
  },
  library: {
    names: 'médiathèque',
    needs: 'livre lire lecture emprunter bd dvd book',
    sorts: 'ludothèque',
  },
  recycling: {
    names: 'déchetterie, centre de tri',
    needs:
      'déchet vert ferraille poubelle ordures encombrants gravats jeter recyclage compost rubbish waste tip dump',
  },
  police: {
    names:
      'police, police municipale, commissariat, pompiers, centre de secours, fire station',
    needs: 'gendarme plainte vol cambriolage procuration',
  },
  'tourist-office': {
    names: 'syndicat d’initiative, tourisme',
    needs: 'visiter balade randonnée touriste',
  },
  'public-service': {
    names: 'france services, administration',
    needs: 'démarches papiers impôts caf cpam sécu emploi',
    sorts:
      'ccas, communauté de communes, trésor public, salle des fêtes, salle polyvalente, assistante sociale, mission locale',
  },
};
