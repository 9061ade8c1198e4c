import type * as Phone from './calendar';
import {openDocument} from './files';

export const addToCalendar: typeof Phone.addToCalendar = ({icsUrl}) =>
  openDocument(icsUrl);
