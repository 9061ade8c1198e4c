import type {Activity, Entry} from '../src/directory/entry';

export function anEntry(fields: Partial<Entry> & {name: string}): Entry {
  return {
    id: fields.name,
    village: 'valmoulin',
    kind: 'merchant',
    category: 'other',
    trade: null,
    description: '',
    address: '',
    lat: null,
    lng: null,
    phone: null,
    email: null,
    website: null,
    socialLinks: [],
    hours: null,
    closure: null,
    logoUrl: null,
    active: true,
    dropOffPoint: false,
    howToJoin: '',
    yearlyFee: '',
    rna: null,
    activities: [],
    volunteerCalls: [],
    schedule: null,
    hoursConfirmedAt: null,
    credit: null,
    dissolved: false,
    updatedAt: '2027-01-04T10:00:00.000Z',
    ...fields,
  };
}

export function aClub(fields: Partial<Entry> & {name: string}): Entry {
  return anEntry({
    kind: 'association',
    category: 'other-association',
    phone: '0261910001',
    ...fields,
  });
}

export function anActivity(
  fields: Partial<Activity> & {name: string},
): Activity {
  return {
    weekday: null,
    startTime: null,
    endTime: null,
    place: '',
    minAge: null,
    maxAge: null,
    price: '',
    trialOffered: false,
    pausedInSchoolHolidays: false,
    ...fields,
  };
}
