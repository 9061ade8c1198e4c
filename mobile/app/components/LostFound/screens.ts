import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Report: {id: string};
    ReportForm: {id?: string};
    SightingForm: {id: string};
  }
}

export const lostFound: Feature = {
  screens: {
    Report: {
      path: 'lostfound/:id',
      load: () => import('./Detail/ReportScreen').then(m => m.ReportScreen),
    },
    ReportForm: {
      path: 'report-form',
      guard: 'user',
      load: () =>
        import('./Form/ReportFormScreen').then(m => m.ReportFormScreen),
    },
    SightingForm: {
      path: 'lostfound/:id/sighting',
      load: () =>
        import('./Sightings/SightingFormScreen').then(
          m => m.SightingFormScreen,
        ),
    },
  },
};
