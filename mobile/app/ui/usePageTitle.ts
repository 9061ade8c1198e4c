/** Names the browser's tab; a phone has none. */
export function usePageTitle(_title: string | undefined) {}
