const person = (displayName: string, mailbox: string) => ({
  displayName,
  email: `${mailbox}@example.org`,
});

export const PEOPLE = {
  baker: person('Thomas Perrin', 'boulangerie'),
  president: person('Nadia Roussel', 'judo'),
  camille: person('Camille Aubry', 'camille'),
  bernard: person('Bernard Leroux', 'bernard'),
  chloe: person('Chloé Marchand', 'chloe'),
  hugo: person('Hugo Tessier', 'hugo'),
  ines: person('Inès Carré', 'ines'),
  karim: person('Karim Belaïd', 'karim'),
  lucie: person('Lucie Garnier', 'lucie'),
  odette: person('Odette Vannier', 'odette'),
  paul: person('Paul Chesneau', 'paul'),
  stranger: person('Bons plans 72', 'bons-plans'),
};

export type PersonId = keyof typeof PEOPLE;

export const PERSON_IDS = Object.keys(PEOPLE) as PersonId[];
