import { getIn, setIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { AnyObject, AnyObjectSchema, InferType } from 'yup';
import { drafts } from '@/services/drafts';
import { ApiError, messageOf } from '@/services/errors';
import { toast } from '@/services/toast';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values = AnyObject> {
  values: Values;
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  set: (change: Partial<Values> | ((values: Values) => Values)) => void;
  submit: () => Promise<void>;
  /** Goes back to the initial values and forgets the draft. */
  discard: () => void;
  draft?: string;
  submitting: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  error?: string;
}

export type FormStatus = Pick<Form, 'submit' | 'discard' | 'submitting' | 'dirty' | 'error'>;

interface FormOptions<Schema extends AnyObjectSchema, Values> {
  schema: Schema;
  initial: Values;
  /** Keeps what is typed under this name until it is saved or discarded, so that a reload or a kill loses nothing. */
  draft?: string;
  save: (input: InferType<Schema>) => Promise<unknown>;
}

/** A form on one of the shared schemas. The server's refusals appear at their fields, and what was typed stays. */
export function useForm<Schema extends AnyObjectSchema, Values extends AnyObject>({
  schema,
  initial,
  draft: draftName,
  save,
}: FormOptions<Schema, Values>): Form<Values> {
  // Fixed at mount: saving can change the props that the name comes from, and the values would then leak into another draft.
  const [draft] = useState(draftName);
  const saving = useRef(false);
  const forgetDraft = (): void => void (draft && drafts.remove(draft));
  const formik = useFormik<Values>({
    initialValues: initial,
    validationSchema: schema,
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await save(schema.cast(values, { assert: false, stripUnknown: true }));
        forgetDraft();
      } catch (error) {
        const refused = Object.entries((error instanceof ApiError && error.problem.fields) || {}).filter(
          ([name]) => name in values,
        );
        if (refused.length > 0)
          setErrors(refused.reduce((errors, [name, message]) => setIn(errors, name, message), {}));
        else setStatus(messageOf(error));
      }
    },
  });
  const { values, dirty, setValues, setStatus } = formik;
  useEffect(() => {
    if (draft)
      void drafts.read<Values>(draft).then((kept) => kept && void setValues((blank) => ({ ...blank, ...kept })));
  }, [draft, setValues]);
  useEffect(() => {
    if (draft && dirty) drafts.write(draft, values).catch((error) => setStatus(messageOf(error)));
  }, [draft, dirty, values, setStatus]);
  return {
    values,
    draft,
    field(name) {
      const error: unknown = formik.submitCount > 0 ? getIn(formik.errors, name) : undefined;
      return {
        value: formik.values[name],
        onChange: (value) => void formik.setFieldValue(name, value),
        error: typeof error === 'string' ? error : undefined,
      };
    },
    set: (change) => void setValues(typeof change === 'function' ? change : (current) => ({ ...current, ...change })),
    discard() {
      formik.resetForm();
      forgetDraft();
    },
    async submit() {
      // A second tap can land before the button shows as busy.
      if (saving.current) return;
      saving.current = true;
      await formik.submitForm().finally(() => (saving.current = false));
    },
    submitting: formik.isSubmitting,
    dirty,
    error: formik.status as string | undefined,
  };
}

/** Runs what a press starts, one at a time: busy while it lasts, and a failure is told to the user. */
export function useTask(): [busy: boolean, run: (task: () => unknown) => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = async (task: () => unknown): Promise<void> => {
    if (running.current) return;
    try {
      const result = task();
      if (!(result instanceof Promise)) return;
      setBusy((running.current = true));
      await result;
    } catch (error) {
      toast.failure(error);
    }
    setBusy((running.current = false));
  };
  return [busy, (task) => void run(task)];
}

/** A record's fields as a form holds them: text, and empty where there is no value. */
export function textValues<const Name extends string>(
  record: object | undefined,
  names: Name[],
): Record<NoInfer<Name>, string> {
  return Object.fromEntries(names.map((name) => [name, String(record?.[name as keyof object] ?? '')])) as Record<
    Name,
    string
  >;
}

/** A form's list with the entry `id` replaced, added at the end, or removed by null. */
export function withEntry<Entry extends { id: string }>(list: Entry[], id: string, entry: Entry | null): Entry[] {
  const replaced = list.some((each) => each.id === id)
    ? list.map((each) => (each.id === id ? entry : each))
    : [...list, entry];
  return replaced.filter((each) => each !== null);
}
