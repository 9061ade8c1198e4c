import {check, type FieldFaults} from '@village/contract/validation/check';
import type {Schema} from 'joi';
import {useRef, useState} from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import {useFormTexts} from '../../locales/forms';
import {currentLanguage} from '../../locales/i18n';
import {ApiError} from '../../services/api/ApiError';
import {showFailure} from '../../services/api/showFailure';
import {showToast} from '../../ui/showToast';
import {placeFaults, type PlacedFault} from './placeFaults';
import {settleUploads} from './uploads';
import {useDraft, type Draft} from './useDraft';

interface Options<Values, Body, Reply> {
  schema: Schema<Body>;
  defaultValues?: Values;
  /** A record to edit. Untouched fields follow it when fresher data comes. */
  values?: Values;
  /** What the schema checks, when that is not the fields as they are. */
  toInput?(values: Values): unknown;
  /** Names a draft that outlives the app, until it is sent or discarded. */
  draft?: string;
  submit(body: Body, requestId: string): Promise<Reply>;
  onDone?(reply: Reply): void;
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & {
  send(): Promise<void>;
  isSending: boolean;
  draft: Draft;
  /** The server has what the form holds, so leaving it loses nothing. */
  isSent(): boolean;
};

function inLanguage(faults: FieldFaults = {}): Record<string, string> {
  const language = currentLanguage();
  return Object.fromEntries(
    Object.entries(faults).map(([path, text]) => [path, text[language]]),
  );
}

/** A form that is checked by the server's own schema, then sent. */
export function useApiForm<Values extends FieldValues, Body, Reply>(
  options: Options<Values, Body, Reply>,
): ApiForm<Values> {
  const {schema, toInput = values => values, submit, onDone} = options;
  const validate = (values: Values) => check(schema, toInput(values));

  const form: UseFormReturn<Values> = useForm<Values>({
    defaultValues: options.defaultValues as DefaultValues<Values> | undefined,
    values: options.values,
    resetOptions: options.values && {keepDirtyValues: true, keepErrors: true},
    resolver(values) {
      const messages = inLanguage(validate(values).faults);
      const errors: FieldErrors<Values> = {};
      for (const {name, message} of placeFaults(form.control, messages)) {
        set(errors, name, {type: 'schema', message});
      }
      return Object.keys(errors).length > 0
        ? {values: {}, errors}
        : {values, errors: {}};
    },
  });
  const draft = useDraft(form, options.draft);
  const [isSending, setIsSending] = useState(false);
  const step = useRef<'idle' | 'sending' | 'finishing'>('idle');

  const lastSent = useRef<string>(undefined);

  function toastUnseen(faults: PlacedFault[]): void {
    const unseen = faults.find(fault => !fault.isShown);
    if (unseen) {
      showToast(unseen.message, {tone: 'danger'});
    }
  }

  function showRefusal(messages: Record<string, string>): void {
    const faults = placeFaults(form.control, messages);
    faults
      .filter(fault => fault.isShown)
      .forEach(({name, message}, index) =>
        form.setError(name as Path<Values>, {message}, {shouldFocus: !index}),
      );
    toastUnseen(faults);
  }

  async function sendValues(values: Values): Promise<void> {
    const checked = validate(values);
    if (checked.faults) {
      return toastUnseen(placeFaults(form.control, inLanguage(checked.faults)));
    }
    try {
      const reply = await submit(checked.value, draft.requestId());
      step.current = 'finishing';
      draft.discard();
      lastSent.current = JSON.stringify(values);
      onDone?.(reply);
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : undefined;
      if (fields && Object.keys(fields).length > 0) {
        showRefusal(fields);
      } else {
        showFailure(error, () => latestSend.current());
      }
    }
  }

  async function send(): Promise<void> {
    if (step.current !== 'idle') {
      return;
    }
    step.current = 'sending';
    setIsSending(true);
    try {
      if (await settleUploads(form.control)) {
        // Marks the faulty fields, which from now on are checked as they are typed.
        await form.handleSubmit(() => undefined)();
        await sendValues(form.getValues());
      } else {
        showToast(useFormTexts.t('uploadFailed'), {tone: 'danger'});
      }
    } finally {
      step.current = 'idle';
      setIsSending(false);
    }
  }

  const latestSend = useRef(send);
  latestSend.current = send;

  return {
    ...form,
    send,
    isSending,
    draft,
    isSent: () =>
      step.current === 'finishing' ||
      lastSent.current === JSON.stringify(form.getValues()),
  };
}
