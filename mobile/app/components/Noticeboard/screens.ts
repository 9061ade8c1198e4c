import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface TabParams {
    Noticeboard: {section?: 'lostfound' | 'classifieds'};
  }
}

export const noticeboard: Feature = {};
