import { ApiError, type FieldIssues } from '@rare/core/contract/errors';
import { check } from '@rare/core/contract/validate';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type * as z from 'zod';
import { commonText } from '../../locales/common';
import { wordError, wordIssue } from '../i18n/problems';
import { useText } from '../i18n/text';
import { readStored, tryToStore } from '../storage/stored';
import { draftKeyOf } from './drafts';
import { useRefusals } from './refusals';

/** What every input of the kit takes, so that `{...form.field('name')}` binds any of them. */
export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
  set(change: Partial<Values>): void;
  /** The worded issue at a path (`times.0`), or at any path below it. */
  errorAt(path: string): string | undefined;
  /** Why the last submit did not go through. */
  problem?: string;
  submit(): Promise<void>;
  submitting: boolean;
  dirty: boolean;
  /** The values came from a draft. */
  restored: boolean;
  /** Goes back to the initial values and drops the draft. */
  reset(): void;
}

interface FormOptions<Values, Schema extends z.ZodType> {
  /** The contract's own schema, so that form and server agree. */
  schema: Schema;
  initialValues: Values;
  /** Turns what was typed into the schema's input, such as text into numbers. */
  toInput?(values: Values): unknown;
  /** A thrown `ApiError` lands beside the fields that it names, and what was typed stays. */
  onSubmit(input: z.output<Schema>, values: Values): Promise<unknown>;
  /** Keeps unsent values on the device under this name, for this account. */
  draft?: string;
}

export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const t = useText(commonText);
  const [draftKey] = useState(() => options.draft && draftKeyOf(options.draft));
  const [draft, setDraft] = useState(() => (draftKey ? readStored<Values>(draftKey) : undefined));
  const keepDraft = (values?: Values): unknown => draftKey && tryToStore(draftKey, values);
  const [failure, setFailure] = useState<unknown>();
  const checked = (values: Values) => check(options.schema, options.toInput?.(values) ?? values);

  const formik = useFormik<Values>({
    initialValues: { ...options.initialValues, ...draft },
    validate: (values) => checked(values).fields,
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      setFailure(undefined);
      try {
        await options.onSubmit(checked(values).value as z.output<Schema>, values);
        keepDraft(undefined);
        setDraft(undefined);
      } catch (error) {
        if (error instanceof ApiError && error.fields) helpers.setErrors(error.fields as never);
        else setFailure(error);
      }
    },
  });

  const { values, dirty } = formik;
  const edited = useRef(false);
  // An edit that was taken back must not come back as a draft.
  const keepValues = useEffectEvent(() => {
    edited.current ||= dirty;
    if (edited.current) keepDraft(dirty || draft ? values : undefined);
  });
  useEffect(() => keepValues(), [values, dirty]);

  const issues = Object.entries(formik.submitCount > 0 ? (formik.errors as FieldIssues) : {});
  const errorAt = (path: string): string | undefined => {
    const issue = issues.find(([at]) => at === path || at.startsWith(`${path}.`));
    return issue && wordIssue(issue[1]);
  };
  const set = (change: Partial<Values>): void =>
    void formik.setValues((current) => ({ ...current, ...change }), formik.submitCount > 0);
  const [ended, setEnded] = useState(0);
  const reportRefusal = useEffectEvent(() => {
    if (issues.length > 0) useRefusals.setState(({ count }) => ({ count: count + 1 }));
  });
  useEffect(() => reportRefusal(), [ended]);
  const fieldProblem = issues.length > 0 ? t('checkFields') : undefined;

  return {
    values,
    set,
    errorAt,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as object),
      error: errorAt(name),
    }),
    problem: failure === undefined ? fieldProblem : wordError(failure),
    async submit() {
      if (formik.isSubmitting) return;
      await formik.submitForm();
      setEnded((count) => count + 1);
    },
    submitting: formik.isSubmitting,
    dirty,
    restored: draft !== undefined,
    reset() {
      keepDraft(undefined);
      setDraft(undefined);
      setFailure(undefined);
      formik.resetForm({ values: options.initialValues });
    },
  };
}

/** A typed number for `toInput`: null when empty, NaN (which no schema accepts) when it is none. */
export function typedNumber(text: string): number | null {
  const plain = text.normalize('NFKC').trim();
  if (plain === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
