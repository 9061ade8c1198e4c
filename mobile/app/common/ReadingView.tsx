import type {ReactNode} from 'react';

import type {Reading} from '../services/api/reading';
import {SkeletonList} from '../ui/SkeletonList';
import {FailureState} from './FailureState';

export interface ReadingViewProps<Data> {
  reading: Reading<Data>;
  /** The title when the thing asked for does not exist. */
  missing?: string;
  children(data: Data): ReactNode;
}

/** The data when there is any, saved or fresh; else why there is none. */
export function ReadingView<Data>({
  reading: {data, error, refresh},
  missing,
  children,
}: ReadingViewProps<Data>) {
  if (data !== undefined) {
    return children(data);
  }
  return error ? (
    <FailureState error={error} onRetry={refresh} missing={missing} />
  ) : (
    <SkeletonList />
  );
}
