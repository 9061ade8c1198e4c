import type {ApiError} from './ApiError';

/** A read as a screen sees it: saved data at once, then the server's. */
export interface Reading<Data> {
  data: Data | undefined;
  /** Why the last try failed. Saved data may be there all the same. */
  error: ApiError | undefined;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
  refresh(): Promise<void>;
  /** Set while a list has more pages. */
  loadMore?(): void;
  isLoadingMore?: boolean;
  /** A page after the first could not be read. */
  isCutShort?: boolean;
}

export interface ReadOptions {
  skip?: boolean;
  /** False keeps the reply off the device, as suits a search. */
  save?: boolean;
}
