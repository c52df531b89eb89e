import { getIn, setIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { AnyObject, AnyObjectSchema, InferType } from 'yup';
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
  set: (change: Partial<Values>) => void;
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  error?: string;
}

export type FormStatus = Pick<Form, 'submit' | 'submitting' | 'dirty' | 'error'>;

interface FormOptions<Schema extends AnyObjectSchema, Values> {
  schema: Schema;
  initial: Values;
  save: (input: InferType<Schema>) => Promise<unknown>;
}

/** A form on one of the shared schemas. The server's refusals appear at their fields, and what was typed stays. */
export function useForm<Schema extends AnyObjectSchema, Values extends AnyObject>({
  schema,
  initial,
  save,
}: FormOptions<Schema, Values>): Form<Values> {
  const saving = useRef(false);
  const formik = useFormik<Values>({
    initialValues: initial,
    validationSchema: schema,
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await save(schema.cast(values, { assert: false, stripUnknown: true }));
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
  return {
    values: formik.values,
    field(name) {
      const error: unknown = formik.submitCount > 0 ? getIn(formik.errors, name) : undefined;
      return {
        value: formik.values[name],
        onChange: (value) => void formik.setFieldValue(name, value),
        error: typeof error === 'string' ? error : undefined,
      };
    },
    set: (change) => void formik.setValues((values) => ({ ...values, ...change })),
    submit() {
      // A second tap can land before the button shows as busy.
      if (saving.current) return;
      saving.current = true;
      void formik.submitForm().finally(() => (saving.current = false));
    },
    submitting: formik.isSubmitting,
    dirty: formik.dirty,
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
