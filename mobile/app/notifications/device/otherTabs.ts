/** A phone runs one copy of the app, so there is no other to keep up with. */
export function followOtherTabs(): () => void {
  return () => {};
}
