import {useAppSelector} from '../redux/store';

/** True while the server is unreachable, whatever the phone's signal. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.connection.isOffline);
}
