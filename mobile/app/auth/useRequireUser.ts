import {createContext, useContext} from 'react';

type RequireUser = (action: () => void) => void;

export const RequireUserContext = createContext<RequireUser>(action =>
  action(),
);

/** Runs an action at once for a user, and after signing in for a guest. */
export function useRequireUser(): RequireUser {
  return useContext(RequireUserContext);
}
