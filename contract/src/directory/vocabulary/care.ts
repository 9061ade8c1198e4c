export const CARE_WORDS = {
  doctor: {
    names:
      'médecin généraliste, généraliste, docteur, cabinet médical, maison médicale, maison de santé, médecine générale, gp, physician',
    needs:
      'dr toubib consultation malade fièvre grippe angine otite ordonnance certificat vaccin soigner traitant sick ill fever tête ventre gorge mal',
  },
  pharmacy: {
    names:
      'pharmacien, pharmacienne, parapharmacie, officine, chemist, drugstore',
    needs:
      'médicament ordonnance doliprane paracétamol aspirine sirop pansement vaccin rhume crème toux test covid mal tête gorge garde medicine medication prescription',
  },
  dentist: {
    names: 'chirurgien dentiste, cabinet dentaire, dental',
    needs: 'dent carie détartrage gencive rage mal tooth teeth toothache',
    sorts: 'orthodontiste',
  },
  nurse: {
    names: 'infirmier, infirmière, cabinet infirmier, ssiad, nursing',
    needs: 'piqûre pansement prise sang injection vaccin perfusion',
  },
  physio: {
    names:
      'kinésithérapeute, kinésithérapie, masseur kinésithérapeute, ostéopathie, ostéo, physio',
    needs: 'dos mal rééducation entorse lumbago torticolis massage backache',
    sorts: 'chiropracteur',
  },
  therapist: {
    names: '',
    needs: 'santé health',
    sorts:
      'podologue, pédicure, orthophoniste, psychologue, psychiatre, psychothérapeute, sage femme, diététicien, diététicienne, ophtalmologue, dermatologue, cardiologue, gynécologue, pédiatre, ergothérapeute, orthoptiste, midwife, psychologist, podiatrist',
  },
  hospital: {
    names: 'centre hospitalier, centre de santé',
    needs: 'urgences maternité radio scanner irm chirurgie emergency',
    sorts: 'radiologie',
  },
  laboratory: {
    names: 'laboratoire, labo, analyses médicales',
    needs: 'prise sang dépistage prélèvement blood',
  },
  optician: {
    names: 'opticienne, optique, lunetier',
    needs: 'lunettes lentilles vue yeux monture glasses lenses eyes',
  },
  hearing: {
    names: 'audition, audioprothèse',
    needs: 'auditif appareil oreille surdité sourd deaf',
  },
  ambulance: {
    names: 'ambulancier, transport sanitaire, vsl',
    needs: '',
  },
  'home-care': {
    names: 'services à la personne, auxiliaire de vie, portage de repas, admr',
    needs: 'ménage repassage senior âgée dépendance autonomie carer elderly',
    sorts: 'matériel médical',
  },
  'care-home': {
    names: 'ehpad, résidence seniors, résidence autonomie, marpa, nursing home',
    needs: 'âgée senior dépendance elderly retirement',
  },
  vet: {
    names:
      'véto, clinique vétérinaire, cabinet vétérinaire, veterinary, veterinarian',
    needs:
      'animal chien chat chiot chaton cheval puce dog cat pet soigner vaccin',
  },
  hairdresser: {
    names:
      'coiffeur, coiffeuse, salon de coiffure, barbier, barber, hair salon',
    needs: 'cheveux coupe couper brushing coloration mèches barbe hair haircut',
  },
  beauty: {
    names:
      'beauté, esthétique, esthéticienne, onglerie, prothésiste ongulaire, parfumerie, cosmétiques, beautician',
    needs:
      'épilation manucure ongle soin maquillage visage parfum massage nails waxing perfume',
  },
  wellbeing: {
    names: 'spa, massage',
    needs: 'détente relaxation stress sauna hammam',
    sorts:
      'sophrologue, naturopathe, réflexologue, hypnothérapeute, magnétiseur, herboristerie',
  },
  tattoo: {
    names: 'tatoueur, tatoueuse, piercing',
    needs: '',
  },
};
