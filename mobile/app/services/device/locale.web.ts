import type * as Phone from './locale';

export const deviceLocale: typeof Phone.deviceLocale = () => navigator.language;
