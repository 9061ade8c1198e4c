import type {ReactNode} from 'react';

import type {Reading} from '../../services/api/reading';
import {ReadingScreen} from '../ReadingScreen';

interface Props<Data> {
  /** Absent when the form creates a record. */
  id: string | undefined;
  reading: Reading<Data>;
  title: string;
  children(record: Data | undefined): ReactNode;
}

/** Holds a form back until the record that it edits has loaded. */
export function WithRecord<Data>({id, reading, title, children}: Props<Data>) {
  return id && !reading.data ? (
    <ReadingScreen reading={reading} title={title}>
      {() => null}
    </ReadingScreen>
  ) : (
    children(reading.data)
  );
}
