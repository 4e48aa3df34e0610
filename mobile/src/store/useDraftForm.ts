import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  useCheckedForm,
  type CheckedFormOptions,
} from '../components/useCheckedForm';
import { drafts } from './drafts';
import { useRuntime } from './hooks';

/** A form that is saved as it is typed, until it is submitted. Only changed fields are saved. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  options: CheckedFormOptions<Values>,
) {
  const { store } = useRuntime();
  const forget = () => store.dispatch(drafts.actions.cleared(key));
  const form = useCheckedForm<Values>({
    ...options,
    initial: { ...options.initial, ...store.getState().drafts.byKey[key] },
    async onSubmit(values) {
      await options.onSubmit(values);
      forget();
    },
  });

  const { watch } = form;
  useEffect(
    () =>
      watch((values, { name = '' }) => {
        const [field = ''] = name.split('.');
        store.dispatch(
          drafts.actions.changed({ key, fields: { [field]: values[field] } }),
        );
      }).unsubscribe,
    [watch, store, key],
  );

  return { ...form, forget };
}
