import {wordsOf} from '@village/contract/text/fold';
import type {VillageSummary} from '@village/contract/villages/village';

type Town = Pick<VillageSummary, 'name' | 'postcode'>;

const POSTCODE_AND_TOWN = /(^|,? )\d{5} \D+$/;
const LAST_PART = /(^|, ?)([^,]+)$/;

/** Without its postcode and town, which say nothing in the village's own list. */
export function shortAddress(address: string, {name}: Town): string {
  const isTown = (text: string) =>
    wordsOf(text).join() === wordsOf(name).join();
  return address
    .replace(POSTCODE_AND_TOWN, '')
    .replace(LAST_PART, (part, _, text: string) => (isTown(text) ? '' : part));
}

/** With its town, so that it makes sense outside the app. */
export function fullAddress(address: string, town: Town): string {
  const lacksTown = address !== '' && shortAddress(address, town) === address;
  return lacksTown
    ? `${address}, ${[town.postcode, town.name].filter(Boolean).join(' ')}`
    : address;
}
