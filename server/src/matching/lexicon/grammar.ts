import {entries, type Cue, type Entry} from './meaning';

/** Dropped before phrases are looked up: "sac à dos" is "sac dos". */
export const ARTICLES = new Set(
  'le la les l un une des de d du a the an of'.split(' '),
);

/** Words that any report might hold, and that say nothing about which one. */
const FILLERS = `
  et ou mais donc car que qu qui quoi dont ce cet cette ces c ca cela se s si y en il elle ils on je
  j nous vous me m moi lui leur son sa ses votre vos n ne t est sont suis etait ete etre ai as avons
  avez ont avait avoir fait faire peut pouvez doit va vient venir venu semble air par pour
  depuis vers entre apres avant pendant quand comme tres trop peu plus moins bien assez plutot tout
  tous aussi encore deja toujours jamais souvent environ juste surement probablement sans_doute
  peut_etre quelqu quelque chose rien autre meme plusieurs deux trois quatre cinq seul beaucoup vraiment entierement ici
  perdu vol vole perte perd egare disparu disparition trouve retrouve retrouver ramasse recueilli apercu vu
  voir oublie tombe laissee enfui echappe sauve fugue parti rentre revenu sorti cherche recherche
  erre errant rode traine recupere recuperer depose garde rendre rapporter ramener appartient
  proprietaire maitre famille fille fils mari voisin personne gens monsieur madame animal objet
  merci svp stp plait bonjour bonsoir urgent aide aider contact contacter contactez appeler appelez
  message signe prevenir info information nouvelle recompense numero photo annonce attention
  valeur sentimentale important tiens inquiet triste manque besoin disponible decrire preciser
  hier aujourd hui matin midi soir soiree nuit jour journee semaine week end weekend heure h dernier
  lundi mardi mercredi jeudi vendredi samedi dimanche janvier fevrier mars avril mai juin juillet
  aout septembre octobre novembre decembre an ans mois fois moment temps
  gentil calin doux douce affectueux affectueuse sociable craintif craintive peureux peureuse peur
  timide farouche sauvage sage calme adorable mignon beau belle joli bon bonne etat sante faim affame
  maigre mange nourri miaule aboie approcher attraper habitude sterilise veterinaire veto
  type genre style sorte race croise modele taille moyen clair fonce sombre uni petit grand gros
  porte portait paire jeu interieur dedans dessus bout cote gauche droit arriere
  jardin garage cave grange terrasse village commune quartier secteur terre sol chine
  chez passe suite repond reste quitte manger voit inconnu illisible efface date lisible mis met dit pense
  crois connait connaissez reconnait reconnaitre habite vit dort sort peine presque possible
  pres proche devant derriere autour long bord face niveau coin pied alentour loin entree sortie
  and but it its is was are has have had he she his her him i we you your they this that to at
  for from by near around very please lost found missing seen last since call help reward thanks
  yesterday today morning evening night day week friendly shy if any some left outside year month
  monday tuesday wednesday thursday friday saturday sunday garden pair set dark light`;

export const GRAMMAR: Entry[] = [
  [FILLERS.trim().replace(/\s+/g, ',').replaceAll('_', ' '), {cue: 'filler'}],
  [
    'nuit noire, pique nique, boite aux lettre, feu artifice, coup feu, boite livre, balade velo, sortie velo, se laisse, ne laisse, anti puce, year old, grand mere, grand pere',
    {cue: 'filler'},
  ],
  ...entries(
    {
      townHall: 'mairie, hotel ville, town hall',
      library: 'bibliotheque, mediatheque, library',
      busStop: 'abribus, arret bus, arret car, bus stop',
      pitch: 'stade, terrain foot, terrain football',
      park: 'parc, square, aire jeu, jardin public, park, playground',
      hall: 'salle fete, salle polyvalente, foyer rural',
      gym: 'gymnase, salle sport, dojo',
      school: 'ecole, maternelle, cantine, garderie, school',
      church: 'eglise, parvis, messe, church',
      market: 'marche, halle, market',
      fleaMarket: 'brocante, vide grenier, bric brac',
      pool: 'piscine, baignade, pool',
      tip: 'dechetterie, decheterie',
      cemetery: 'cimetiere, cemetery',
      bakery: 'boulangerie, boulanger, bakery',
      pond: 'etang, lac, plan eau, lake',
      river: 'riviere, berge, ruisseau, river',
      woods: 'bois, foret, woods',
    },
    spot => ({spot}),
  ),
  ...entries<Cue>(
    {
      negation: 'sans, pas, n plus, ni, non, aucun, no, not, without',
      doubt: 'sais pas, sait pas, pas pu, ignore, verifier, not sure, t know',
      place: `rue, route, chemin, avenue, impasse, allee, place, boulevard, lieu dit, hameau,
        lotissement, quai, sentier, ruelle, residence, cafe, bar, auberge, restaurant, hotel,
        camping, rond point, street, road, lane`,
      name: `appelle, nomme, prenomme, nom, prenom, grave, gravure, inscrit, inscription, ecrit,
        brode, initiale, named, called, name, answers to, engraved`,
      aside: `promenant, promenais, promenait, baladant, sortant, walking, effraye par,
        poursuivi par, chasse par, attaque par`,
      scenery: `portail, voiture, camion, camionnette, fourgon, maison, volet, mur, barriere,
        grille, poubelle, banc, panneau, voie`,
      possessive: 'mon, ma, mes, notre, nos, my, our',
      on: 'sur, sous, au, aux, au bout, au niveau, under',
      with: 'avec, with, contenant, contient',
      in: 'dans, in',
    },
    cue => ({cue}),
  ),
];
