import type {ColumnField} from '@village/contract/imports/imports';

import type {Layout} from '../table';

/** The INSEE code filters the file while it is read, so it cannot be mapped. */
export type HeaderField = ColumnField | 'insee';

/** Patterns over `headerKey`. Within a field, the most telling comes first. */
export type HeaderPatterns = Partial<Record<HeaderField, string[]>>;

const SUBJECT =
  '(?:commerce|commercant|association|asso|entreprise|etablissement|structure|organisme|organisation|organization|societe|club|magasin|boutique|artisan|professionnel|praticien|prestataire|lieu|poi|business|company|shop|store|merchant)s?';
const OF = `(?:${SUBJECT}|siege(?:social)?|pro|professionnel(?:le)?|principale?|contact|publi(?:c|que))?`;
const NUMBER = '(?:n|no|num|numero|number)';

const weekday = (names: string) => [
  `(?:horaires?|heures?|hours|ouverture|fermeture)?(?:${names})(?:matin|apresmidi|aprem|midi|soir|am|pm|morning|afternoon|evening|ouverture|fermeture|debut|fin|opens?|closes?|hours)*`,
];

const LIST: HeaderPatterns = {
  name: [
    'enseignes?|nomenseigne|nomcommercial|denomination(?:usuelle|commerciale)|enseignecommerciale|tradingname',
    `(?:nom|titre|intitule|denomination|name|title)s?(?:${SUBJECT})+|${SUBJECT}name|raisonsociale|denomination(?:sociale)?|nomraisonsociale|raisonsocialenom|(?:raisonsociale|denomination)enseigne|enseigneraisonsociale`,
    'noms?|names?|nomcomplet|nomprenom|prenomnom|nomofficiel|nomusuel|titre|title|intitule|designation|libelle',
    `(?!lieus?$)${SUBJECT}|namefr|officialname`,
  ],
  kind: ['kind|typefiche|commerceassociation'],
  category: [
    'sous(?:categorie|type|rubrique|theme)s?|subcategory|specialite',
    'craft|healthcare|amenity|office|tourism|leisure',
    `(?:libelle|type|nature)?activites?(?:principale|exercee)?${OF}|professions?|activity|disciplines?|libelle(?:naf|ape)`,
    `categories?${OF}|category|type${OF}|nature(?:${SUBJECT})|${SUBJECT}type|rubriques?`,
    '(?:secteur|domaine)s?(?:activites?)?|themes?|thematiques?|famille|sector|sport',
    '(?:code)?(?:naf|ape|apet)+',
  ],
  trade: ['metiers?|trade'],
  description: [
    `(?:description|descriptif|presentation|objet(?:social)?|but|resume|about|summary|purpose)(?:activites?)?${OF}(?:fr|courte|longue)?`,
    '(?:decrivez|presentez).*',
  ],
  streetNumber: [
    `${NUMBER}(?:voie|rue|voirie)|(?:addr|contact)?housenumber|streetnumber`,
    NUMBER,
    '(?:indice)?repetition|bister',
  ],
  streetType: ['typevoie'],
  address: [
    `(?:adresse|address|addr)s?(?:postale|complete|full|ligne|line)?${OF}|siege(?:social)?|streetaddress`,
    '(?:nom|libelle|adresse)?(?:rue|voie)|(?:addr|contact)?street(?:name)?',
    'complement(?:adresse)?|adressecomplement|lieudit|hameau|localisation|addrplace|addrhamlet',
  ],
  postcode: [
    `(?:cp|codepostale?)${OF}|(?:addr|contact)?postcode|postalcode|zip(?:code)?`,
  ],
  town: [
    `(?:nom|libelle)?(?:commune|ville)${OF}|localite|(?:addr|contact|town)?city|town|village|comnom|nomcom|(?:cp|codepostal)(?:ville|commune)`,
  ],
  insee: [
    `(?:code|cod|com|ref|n|numero)?insee(?:com|commune|code)?|code(?:officiel)?commune(?:insee)?${OF}|communeinsee|communecode|depcom|codgeo|citycode|comcode`,
  ],
  phone: [
    `${NUMBER}?(?:contact)?(?:tel|telephone|phone|fixe|landline)s?(?:fixe|fax|${NUMBER})?${OF}|coordonneestelephoniques`,
    `${NUMBER}?(?:contact)?(?:tel|telephone)?(?:portable|mobile|port|gsm|cell)(?:phone|number)?${OF}`,
  ],
  email: [
    `(?:adresse|contact)?(?:e?mail|courriel|mel)s?(?:address)?${OF}|adresseelectronique`,
  ],
  website: [
    `(?:adresse|contact|url|lien|page)?(?:site(?:web|internet)?|website|web|internet)(?:url|address|facebook)?${OF}`,
    'url|lien|homepage',
  ],
  socialLinks: [
    '(?:contact|page|lien|url|compte)?(?:facebook|instagram|twitter|youtube|linkedin|tiktok)(?:url|page)?|reseaux|reseaux?socia(?:l|ux)|social(?:links|media)?',
  ],
  hours: [
    '(?:jours)?(?:horaires?|heures)(?:ouvertures?)?|(?:opening|business)?hours|openingtimes|(?:jours)?ouvertures?|permanences?',
  ],
  closedDays: [
    '(?:jours?)?fermeture(?:hebdomadaire)?|ferme|closed(?:on|days)?',
  ],
  monday: weekday('lundi|lun|monday|mon'),
  tuesday: weekday('mardi|mar|tuesday|tue'),
  wednesday: weekday('mercredi|mer|wednesday|wed'),
  thursday: weekday('jeudi|jeu|thursday|thu'),
  friday: weekday('vendredi|ven|friday|fri'),
  saturday: weekday('samedi|sam|saturday|sat'),
  sunday: weekday('dimanche|dim|sunday|sun'),
  lat: ['(?:geo|gps|y)?(?:lat|latitude)(?:wgs|gps|y)?', '(?:coord)?y(?:wgs)?'],
  lng: [
    '(?:geo|gps|x)?(?:lng|lon|long|longitude)(?:wgs|gps|x)?',
    '(?:coord)?x(?:wgs)?',
  ],
  position: [
    '(?:coordonnees|coordinates|coords?|position)(?:gps|geo|geographiques?)?|gps|geo(?:pointd?|localisation|location|metry|metrie|m)?|pointgeo|wkt|lat(?:lng|lon|long)|latitudelongitude',
  ],
  firstName: ['prenoms?|firstname'],
  lastName: ['nomfamille|lastname|surname'],
  howToJoin: ['(?:pour|comment)adherer|inscriptions?|howtojoin'],
  yearlyFee: [
    '(?:montant|tarif)?(?:cotisation|adhesion)(?:annuelle)?|(?:yearly|membership)fee',
  ],
  active: ['visible'],
  status: ['etat(?:administratif)?|statut|status'],
  rna: [`(?:${NUMBER}|id|identifiant|code|reffr)?(?:rna|waldec)(?:number|id)?`],
  osmId: ['fullid', 'osmid|idosm|metaosmid|(?:meta)?osmurl'],
  id: ['id|identifiant'],
  credit: ['credit'],
};

/** Both layouts of the Répertoire national des associations, and its mirrors. */
const RNA: HeaderPatterns = {
  name: ['titre|title'],
  category: ['objetsocial|socialobject'],
  description: ['objet|object'],
  streetNumber: ['adrsnumvoie', 'adrsrepetition'],
  streetType: ['adrstypevoie'],
  address: ['adrslibvoie|adr', 'adrscomplement|adrsdistrib'],
  postcode: ['adrscodepostal'],
  town: ['adrslibcommune|libcom|comnameasso'],
  insee: ['adrscodeinsee|comcodeasso'],
  website: ['siteweb|website'],
  status: ['position'],
  rna: ['id'],
};

const SIRENE: HeaderPatterns = {
  name: [
    'enseigneetablissement',
    'denominationusuelle(?:etablissement|unitelegale)',
    'denominationunitelegale',
  ],
  firstName: ['prenomusuelunitelegale', 'prenomunitelegale'],
  lastName: ['nomusageunitelegale', 'nomunitelegale'],
  kind: ['categoriejuridiqueunitelegale|naturejuridiqueunitelegale'],
  category: [
    'activiteprincipaleetablissement',
    'activiteprincipaleunitelegale',
  ],
  streetNumber: ['numerovoieetablissement', 'indicerepetitionetablissement'],
  streetType: ['typevoieetablissement'],
  address: ['libellevoieetablissement', 'complementadresseetablissement'],
  postcode: ['codepostaletablissement'],
  town: ['(?:libelle)?communeetablissement'],
  insee: ['codecommuneetablissement'],
  lat: ['latitude'],
  lng: ['longitude'],
  position: ['geolocalisationetablissement'],
  status: ['etatadministratifetablissement'],
  rna: ['identifiantassociationunitelegale'],
};

export const HEADER_PATTERNS: Record<Layout, HeaderPatterns> = {
  list: LIST,
  rna: RNA,
  sirene: SIRENE,
};
