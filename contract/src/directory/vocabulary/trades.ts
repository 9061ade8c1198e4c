export const TRADES_WORDS = {
  plumber: {
    names:
      'plomberie, chauffage, sanitaire, climatisation, ramoneur, ramonage, plumbing',
    needs:
      'fuite fuit eau robinet évier lavabo douche wc toilettes canalisation tuyau déboucher chaudière chauffe radiateur cumulus ballon chaleur clim cheminée poêle bain leak leaking tap boiler drain bouché',
  },
  electrician: {
    names: 'électricité, électricité générale, domotique, electrical',
    needs:
      'courant panne prise disjoncteur tableau interrupteur électrique éclairage lumière compteur alarme solaire wiring power',
    sorts: 'photovoltaïque',
  },
  builder: {
    names:
      'maçon, btp, construction, rénovation, terrassement, terrassier, travaux publics, carreleur, plaquiste, plâtrier, mason',
    needs:
      'travaux mur béton dalle carrelage placo isolation façade fissure assainissement fosse septique pelleteuse chantier',
    sorts: 'tailleur de pierre, multiservice bâtiment',
  },
  carpenter: {
    names: 'menuisier, ébéniste, ébénisterie, vitrier, vitrerie, joiner',
    needs:
      'bois fenêtre porte volet escalier parquet placard vitre véranda window door wood',
    sorts: 'scierie',
  },
  roofer: {
    names: 'couverture, charpente, toiture, zingueur, zinguerie, roofing',
    needs:
      'toit fuite velux tuile ardoise gouttière infiltration démoussage roof gutter',
  },
  painter: {
    names: 'peintre, peinture, ravalement',
    needs: 'peindre repeindre papier tapisserie enduit façade wallpaper',
  },
  locksmith: {
    names: 'serrurerie, métallerie, ferronnier, ferronnerie, soudeur, forgeron',
    needs: 'clé clef serrure verrou porte claquée portail soudure key lock',
  },
  gardener: {
    names: 'espaces verts, élagueur, élagage, jardinage, landscaper',
    needs:
      'jardin haie pelouse gazon tonte tondre tailler arbre abattage débroussaillage clôture garden lawn hedge',
    sorts: 'pisciniste',
  },
  'heating-fuel': {
    names: 'combustibles',
    needs: 'granulés pellets stère mazout bûche',
  },
  cleaning: {
    names: 'propreté, désinsectisation, dératisation',
    needs: 'ménage nettoyer vitres nuisibles guêpe frelon cleaner',
    sorts: 'conciergerie',
  },
  garage: {
    names:
      'garagiste, garage automobile, mécanicien, mécanique, carrosserie, carrossier, concessionnaire, automobile, car repair, mechanic',
    needs:
      'voiture auto moto véhicule panne pneu crevé crevaison vidange frein batterie révision embrayage pare-brise dépanneuse car tyre tire breakdown',
  },
  fuel: {
    names: 'station essence, carburants, borne de recharge, gas station',
    needs: 'essence gazole gasoil diesel plein gpl gaz fuel',
  },
  'car-wash': {
    names: 'station de lavage, lavage',
    needs: 'laver nettoyer voiture',
  },
  'vehicle-inspection': {
    names: 'mot test',
    needs: 'voiture auto véhicule car',
  },
  'driving-school': {
    names: 'autoécole, école de conduite, permis de conduire',
    needs: 'permis conduire code licence voiture',
  },
  taxi: {
    names: 'vtc, transporteur',
    needs: 'chauffeur navette trajet aéroport gare vsl bus cab',
    sorts: 'déménageur, déménagement, gare, autocar',
  },
  bicycle: {
    names: 'cycles, vélociste, bike shop',
    needs: 'vtt bicyclette trottinette crevaison bike',
  },
};
