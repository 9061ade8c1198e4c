import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {
  definePreference,
  readPreference,
  writePreference,
} from '../preferences';
import {useSlug} from '../useSlug';

interface Saved<Values> {
  values: Values;
  requestId: string;
}

export interface Draft {
  /** The form opened with what was typed on an earlier visit. */
  isRestored: boolean;
  /** The same for every try at sending, even after the app was closed. */
  requestId(): string;
  discard(): void;
}

/** Keeps a form's values on the device as they are typed, if it has a name. */
export function useDraft<Values extends FieldValues>(
  {getValues, reset, subscribe}: UseFormReturn<Values>,
  name: string | undefined,
): Draft {
  const slug = useSlug();
  const requestId = useRef(nanoid());
  const [isRestored, setIsRestored] = useState(false);
  const shelf = useMemo(
    () =>
      name &&
      definePreference<Saved<Values> | null>(`draft/${slug}/${name}`, null, {
        personal: true,
      }),
    [name, slug],
  );

  useEffect(() => {
    if (!shelf) {
      return;
    }
    const blank = JSON.stringify(getValues());
    const saved = readPreference(shelf);
    if (saved) {
      requestId.current = saved.requestId;
      reset({...getValues(), ...saved.values}, {keepDefaultValues: true});
      setIsRestored(true);
    }
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: {values: true},
      callback({values}) {
        const json = JSON.stringify(values);
        if (json !== last) {
          last = json;
          // A copy, as the store freezes what the form goes on changing.
          const draft = {
            values: JSON.parse(json),
            requestId: requestId.current,
          };
          writePreference(shelf, json === blank ? null : draft);
        }
      },
    });
  }, [getValues, reset, shelf, subscribe]);

  return {
    isRestored,
    requestId: () => requestId.current,
    discard() {
      requestId.current = nanoid();
      setIsRestored(false);
      if (shelf) {
        writePreference(shelf, null);
      }
    },
  };
}
