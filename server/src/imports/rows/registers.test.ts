import {wordsOf} from '@village/contract/text/fold';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {entriesIn} from '../../../test/imports';
import {readableTitle} from './readableTitle';

const RNA = `id;titre;objet;objet_social1;adrs_numvoie;adrs_typevoie;adrs_libvoie;adrs_distrib;adrs_codeinsee;adrs_codepostal;adrs_libcommune;position
W721000001;TENNIS CLUB DU VAL;PRATIQUER LE TENNIS;11000;3;PL;du Puits;_;72068;72340;VALMOULIN;A
W721000002;LES AMIS DU LAVOIR;;010000;;;;_;72068;72340;Valmoulin;D
W721000003;LA CHORALE VOISINE;;006030;;;;_;72071;72500;Valmoulin;A
W721000004;AMICALE DES SAPEURS POMPIERS;;038000;;;;_;72068;72340;Le Val;A`;

test('the RNA gives the commune’s active associations, readable and with no address', async () => {
  expect(await entriesIn(RNA, {kind: 'merchant'})).toEqual([
    {
      kind: 'association',
      name: 'Tennis Club du Val',
      category: 'racket-sport',
      trade: null,
      description: 'Pratiquer le tennis',
      rna: 'W721000001',
      credit: 'rna',
    },
    expect.objectContaining({category: 'firefighters'}),
  ]);
  const [tennis] = await entriesIn(RNA, {withContacts: true});
  expect(tennis.address).toBe('3 place du Puits, 72340 Valmoulin');
});

test('the RNA’s older layout, with no INSEE code, goes by the commune’s name', async () => {
  const file = `id;id_ex;titre;objet;objet_social1;adr1;adr2;adrs_codepostal;libcom;position
721P0721000010;0721000010;SOCIETE DE CHASSE;;013005;MAIRIE;;72340;VALMOULIN;A
721P0721000011;0721000011;SOCIETE DE CHASSE;;013005;MAIRIE;;72340;LHOMME;A`;
  expect(await entriesIn(file)).toEqual([
    {
      kind: 'association',
      name: 'Société de Chasse',
      category: 'hunting-fishing',
      trade: null,
      credit: 'rna',
    },
  ]);
});

test('SIRENE gives open establishments under their sign, company or owner’s name', async () => {
  const file = `siret,denominationUniteLegale,nomUniteLegale,prenom1UniteLegale,categorieJuridiqueUniteLegale,enseigne1Etablissement,numeroVoieEtablissement,typeVoieEtablissement,libelleVoieEtablissement,codeCommuneEtablissement,activitePrincipaleEtablissement,etatAdministratifEtablissement
1,SARL DURAND,,,5499,LE BON PAIN,4,RTE,DE TOURS,72068,10.71C,A
2,,EXEMPLE,ANNE,1000,,,,,72068,86.90D,A
3,SARL ANCIENNE,,,5499,,,,,72068,56.10A,F
4,,[ND],[ND],1000,[ND],[ND],[ND],[ND],72068,96.02A,A
5,LES MARCHEURS,,,9220,,1,RUE,HAUTE,72068,94.99Z,A`;
  expect(await entriesIn(file)).toMatchObject([
    {
      name: 'Le Bon Pain',
      category: 'bakery',
      trade: null,
      address: '4 route de Tours',
    },
    {name: 'Anne Exemple', category: 'nurse'},
    {name: 'Les Marcheurs', kind: 'association'},
  ]);
});

test('BANCO as CSV gives X and Y as a position', async () => {
  const file =
    'X;Y;osm_id;type;name;com_insee\n0.57;47.73;node/1;butcher;Chez Jo;72068';
  expect(await entriesIn(file)).toMatchObject([
    {category: 'butcher', lat: 47.73, lng: 0.57, credit: 'osm'},
  ]);
});

test.each([
  ['COMITE DES FETES DE SAINT-AUBIN', 'Comité des Fêtes de Saint-Aubin'],
  ["PARENTS D ELEVES DE L' ECOLE", "Parents d'Élèves de l'École"],
  ['ADMR DU VAL (CAVL)', 'ADMR du Val (CAVL)'],
  ['CLUB VTT A.S.V. A LA UNE', 'Club VTT A.S.V. à la une'],
  ['eSport du Val', 'eSport du Val'],
])('%s reads %s', (shouted, readable) => {
  expect(readableTitle(shouted)).toBe(readable);
});

test('making a title readable changes none of its words', () => {
  const word = fc.oneof(
    fc.constantFrom('DE', 'L', "D'", 'ECOLE', 'A', '-', '(US)'),
    fc.stringMatching(/^[A-ZÉÈ0-9.]{1,8}$/),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const title = words.join(' ');
      expect(wordsOf(readableTitle(title))).toEqual(wordsOf(title));
    }),
  );
});
