import type * as Phone from './Zoomable';

/** A browser magnifies the page by itself. */
export const Zoomable: typeof Phone.Zoomable = ({children}) => children;
