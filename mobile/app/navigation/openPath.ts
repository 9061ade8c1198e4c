type Opener = (path: string) => void;

let opener: Opener | undefined;
let heldPath: string | undefined;

/** Opens a link of the app, now or as soon as the navigator is ready. */
export function openPath(path: string): void {
  if (opener) {
    opener(path);
  } else {
    heldPath = path;
  }
}

/** For the navigator: an opener when it is ready, nothing when it unmounts. */
export function setPathOpener(next?: Opener): void {
  opener = next;
  const path = heldPath;
  heldPath = undefined;
  if (path) {
    openPath(path);
  }
}
