import {openLink} from './openLink';
import type * as Phone from './showPage';

export const showPage: typeof Phone.showPage = openLink;
