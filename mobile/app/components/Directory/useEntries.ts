import {useRead} from '../../services/api/useRead';

/** The village's whole directory: one saved request, which screens then filter. */
export function useEntries() {
  return useRead('GET /villages/:slug/entries');
}
