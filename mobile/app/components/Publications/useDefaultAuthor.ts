import {useRole} from '../../auth/useRole';

/** The entry that a new publication starts under. Null is the town hall. */
export function useDefaultAuthor(entryId: string | undefined): string | null {
  const {isOperator, entryIds} = useRole();
  return entryId ?? (isOperator ? null : (entryIds[0] ?? null));
}
