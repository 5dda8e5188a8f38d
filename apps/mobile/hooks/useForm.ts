import { problemsOf, Refusal, type ErrorCode, type Problems } from '@fourmost/core';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';
import { failureText, problemText } from '../locales/errorText';
import { useTranslation } from './useTranslation';

interface FormOptions<Values, Schema extends z.ZodType> {
  /** The schema that the server checks the same input with. */
  schema: Schema;
  initialValues: Values;
  /** What it throws is shown: beside the fields that it names, or else as `failure`. */
  onSubmit(cleaned: z.output<Schema>): unknown;
  /** Server refusals that belong beside a field. */
  fieldErrors?: Partial<Record<ErrorCode, FormikErrors<NoInfer<Values>>>>;
}

/** Formik, checked by a shared schema, with errors in the user's language. */
export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
  fieldErrors,
}: FormOptions<Values, Schema>) {
  const { t } = useTranslation();
  const translated = (problems: Problems) =>
    Object.fromEntries(
      Object.entries(problems).map(([name, problem]) => [name, problemText(t, problem)]),
    ) as FormikErrors<Values>;
  const validate = (values: Values) => {
    const { error } = schema.safeParse(values);
    return error ? translated(problemsOf(error)) : {};
  };

  const formik = useFormik<Values>({
    initialValues,
    validate,
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (thrown) {
        const refused = thrown instanceof Refusal ? thrown.error : undefined;
        const problems = refused?.details?.fields;
        const errors =
          (refused && fieldErrors?.[refused.code]) ?? (problems && translated(problems));
        if (errors) setErrors(errors);
        else setStatus(failureText(t, thrown));
      }
    },
  });

  const { setValues, submitForm, isValid } = formik;
  const isUnderWay = useRef(false);

  function submit() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    void submitForm().finally(() => (isUnderWay.current = false));
  }

  /** Checks again only while an error shows, so that it goes as soon as it is mended. */
  const set = (changes: Partial<Values>) =>
    void setValues((values) => ({ ...values, ...changes }), !isValid);

  return {
    values: formik.values,
    initialValues: formik.initialValues,
    errors: formik.errors as Partial<Record<keyof Values, string>>,
    failure: formik.status as string | undefined,
    dirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    set,
    submit,
    /** The props of the `TextField` for `name`. */
    text: (name: keyof Values & string) => ({
      value: String(formik.values[name] ?? ''),
      error: formik.errors[name] as string | undefined,
      onChangeText: (text: string) => set({ [name]: text } as Partial<Values>),
    }),
  };
}
