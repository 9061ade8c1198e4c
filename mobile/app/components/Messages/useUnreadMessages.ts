import {useUser} from '../../auth/useUser';
import {useRead} from '../../services/api/useRead';

export function useUnreadMessages(): number {
  const skip = !useUser();
  return useRead('GET /me/conversations/unread', {skip}).data?.count ?? 0;
}
