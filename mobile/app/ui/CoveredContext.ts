import {createContext} from 'react';

/** True within a screen that another has opened over. */
export const CoveredContext = createContext(false);
