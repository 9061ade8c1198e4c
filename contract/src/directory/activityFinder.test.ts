import fc from 'fast-check';
import {expect, it} from 'vitest';
import {anActivity} from '../../test/entries';
import {
  activitiesFor,
  activitiesNamedIn,
  openVolunteerCalls,
} from './activityFinder';

const club = {
  activities: [
    anActivity({name: 'Judo', weekday: 0, minAge: 6, maxAge: 12}),
    anActivity({name: 'Gym', weekday: 2, minAge: 18}),
    anActivity({name: 'Sortie'}),
  ],
};

it.each([
  [8, 2, []],
  [8, 0, ['Judo']],
  [6, null, ['Judo', 'Sortie']],
  [12, null, ['Judo', 'Sortie']],
  [13, null, ['Sortie']],
  [0, null, ['Sortie']],
  [null, 2, ['Gym']],
])('offers age %s on weekday %s: %j', (age, weekday, names) => {
  expect(activitiesFor(club, {age, weekday}).map(a => a.name)).toEqual(names);
});

it('gives for an age and a day what each gives alone, in common', () => {
  const age = fc.option(fc.nat(20));
  const weekday = fc.option(fc.nat(6));
  const activity = fc.record({weekday, minAge: age, maxAge: age});
  fc.assert(
    fc.property(fc.array(activity), age, weekday, (activities, years, day) => {
      const offer = wish => activitiesFor({activities}, wish);
      const onThatDay = offer({age: null, weekday: day});
      expect(offer({age: years, weekday: day})).toEqual(
        offer({age: years, weekday: null}).filter(a => onThatDay.includes(a)),
      );
    }),
  );
});

it('picks out the activities that a search names', () => {
  const named = query =>
    activitiesNamedIn(club.activities, query).map(a => a.name);
  expect(named('judo à Valmoulin')).toEqual(['Judo']);
  expect(named('union sportive')).toEqual([]);
  expect(named('')).toEqual([]);
});

it('shows a call for volunteers until the end of its last day', () => {
  const volunteerCalls = [{text: 'Buvette', until: '2027-01-16'}];
  expect(openVolunteerCalls({volunteerCalls}, '2027-01-16')).toHaveLength(1);
  expect(openVolunteerCalls({volunteerCalls}, '2027-01-17')).toEqual([]);
});
