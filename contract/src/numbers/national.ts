import type {NumberInput} from './number';

type NationalNumber = Pick<NumberInput, 'group' | 'label' | 'phone' | 'note'>;

const NATIONAL_NUMBERS: NationalNumber[] = [
  {group: 'emergency', label: 'SAMU', phone: '15', note: 'Urgence médicale'},
  {group: 'emergency', label: 'Police ou gendarmerie', phone: '17', note: null},
  {group: 'emergency', label: 'Pompiers', phone: '18', note: null},
  {
    group: 'emergency',
    label: 'Numéro d’urgence européen',
    phone: '112',
    note: null,
  },
  {
    group: 'emergency',
    label: 'Urgences pour personnes sourdes ou malentendantes',
    phone: '114',
    note: null,
  },
  {
    group: 'health',
    label: 'Médecin de garde',
    phone: '116117',
    note: 'Le soir et le week-end, selon les départements',
  },
  {group: 'health', label: 'Pharmacie de garde', phone: '3237', note: null},
];

export function missingNationalNumbers(
  listed: {phone: string}[],
): NationalNumber[] {
  return NATIONAL_NUMBERS.filter(
    ({phone}) => !listed.some(number => number.phone === phone),
  );
}
