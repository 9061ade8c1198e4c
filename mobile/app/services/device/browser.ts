import {tellFailed} from './feedback';
import {showPage} from './showPage';
import {isWebAddress} from './webAddress';

export function openWebPage(url: string): void {
  if (isWebAddress(url)) {
    showPage(url);
  } else {
    tellFailed('notWebPage');
  }
}
