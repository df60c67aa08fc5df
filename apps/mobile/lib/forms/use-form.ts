import { isStale, ApiError, errors, hasCode, type FieldIssues } from '@rare/core/contract/errors';
import { check } from '@rare/core/contract/validate';
import { useFormik } from 'formik';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type * as z from 'zod';
import { commonText } from '../../locales/common';
import { useWordIssue, wordError } from '../i18n/problems';
import { useText } from '../i18n/text';
import { newId } from '../ids';
import { oneAtATime } from '../turns';
import { draftKeyOf, keepDraft, openDraft } from './drafts';
import {
  merge,
  namesOf,
  NO_EDITS,
  pick,
  rebased,
  isSameOnceSaved,
  withTyped,
  type Edits,
} from './edits';
import type { Clash, Copy, FormOptions, Sending } from './options';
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
  /** The fields that were changed both here and elsewhere. Nothing is sent while there are any. */
  clashes: Clash[];
  submit(): Promise<void>;
  /** Saves some other way than by submitting, such as automatically, and by the same rules. */
  save(write: (values: Values, version: number) => Promise<Copy<Values>>): Promise<void>;
  submitting: boolean;
  /** Something was typed since the form opened. */
  dirty: boolean;
  /** The values came from a draft. */
  restored: boolean;
  /** Drops what was typed, and the draft. */
  reset(): void;
}

/** Gives the copy that is stored afterwards, or only whether it saved. */
type Write<Values> = (
  values: Values,
  version: number,
  under: Values,
) => Promise<Copy<Values> | boolean>;

/** How often a save is merged and sent again while others keep saving first. */
const MAX_MERGES = 3;

export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const t = useText(commonText);
  const { stored, draft, toInput = (values): unknown => values } = options;
  const [start, setStart] = useState(options.initialValues);
  const base = (stored ?? start ?? options.initialValues) as Values;
  const [draftKey] = useState(() => draft && draftKeyOf(draft));
  const [opened] = useState(() =>
    draft ? openDraft(draft, options.earlierDraft, base) : undefined,
  );
  const [restored, setRestored] = useState(() => opened && merge(base, opened).changed.length > 0);
  const [failure, setFailure] = useState<unknown>();
  const [inTurn] = useState(oneAtATime);
  const [saving, setSaving] = useState(0);
  const checked = (values: Values) => check(options.schema, toInput(values));
  const valuesOf = (edits: Edits<Values>): Values =>
    stored ? merge(stored, edits).values : { ...base, ...edits.typed };

  const formik = useFormik<Edits<Values>>({
    initialValues: opened ?? NO_EDITS,
    validate: (): object | undefined => checked(valuesOf(latest.current.edits)).fields,
    validateOnBlur: false,
    async onSubmit(_edits, helpers) {
      setFailure(undefined);
      try {
        await (stored ? save(async (...sent) => (await send(...sent)) !== false) : create());
      } catch (error) {
        if (error instanceof ApiError && error.fields) helpers.setErrors(error.fields);
        else setFailure(error);
      }
    },
  });

  // A save outlasts the render that began it, and often the screen.
  const latest: RefObject<{ edits: Edits<Values>; base: Values; version?: number }> = useRef({
    edits: formik.values,
    base,
    version: options.version,
  });
  useEffect(() => void Object.assign(latest.current, { base, version: options.version }));
  function update(edits: Edits<Values>, keep = true): void {
    const { base } = latest.current;
    // Checking again for anything but typing would wipe the issues that a refusal has named.
    const typed = edits.typed !== latest.current.edits.typed;
    latest.current.edits = edits;
    void formik.setValues(edits, typed && formik.submitCount > 0);
    if (!draftKey) return;
    const { changed } = merge(base, edits);
    // All of a new thing is its author's, so a default such as the time is kept with the rest.
    const kept = stored
      ? { typed: pick(edits.typed, changed), over: pick(edits.over, changed) }
      : { typed: { ...base, ...edits.typed }, over: {}, id: edits.id };
    keepDraft(draftKey, keep && changed.length > 0 ? kept : undefined);
  }

  function send(values: Values, version: number, under?: Values): Promise<unknown> {
    const { value, fields } = checked(values);
    if (fields) throw errors.invalid_input(fields);
    const input = value as z.output<Schema>;
    const sending: Sending<Values, z.output<Schema>> = {
      id: latest.current.edits.id ?? newId(),
      version,
      changed: under ? changesIn(input, toInput(values), toInput(under)) : input,
      typed: under ? changesIn(values, values, under) : values,
      stored: under,
    };
    return options.onSubmit(input, values, sending);
  }

  async function create(): Promise<void> {
    const naming = (id?: string): Edits<Values> => ({ ...latest.current.edits, id });
    update(naming(latest.current.edits.id ?? newId()));
    try {
      if ((await send(valuesOf(latest.current.edits), 0)) === false) return;
    } catch (error) {
      // An earlier try arrived. The member is told, and sending again makes a second thing.
      if (hasCode(error, 'id_taken')) update(naming(undefined));
      throw error;
    }
    update(naming(undefined), false);
    setRestored(false);
  }

  async function mergeAndWrite(write: Write<Values>): Promise<void> {
    let copy: Copy<Values> = { stored: latest.current.base, version: latest.current.version };
    for (let merges = 0; ; merges++) {
      const { values, changed, clashing } = merge(copy.stored, latest.current.edits);
      if (clashing.length > 0) return;
      try {
        const saved = await write(values, copy.version ?? 0, copy.stored);
        if (saved === false) return;
        if (saved !== true)
          Object.assign(latest.current, { base: saved.stored, version: saved.version });
        update(
          rebased(latest.current.edits, pick(saved === true ? values : saved.stored, changed)),
        );
        return setRestored(false);
      } catch (error) {
        if (!isStale(error) || !options.refetch || merges === MAX_MERGES) throw error;
        copy = await options.refetch();
      }
    }
  }

  function save(write: Write<Values>): Promise<void> {
    setSaving((count) => count + 1);
    return inTurn(() => mergeAndWrite(write)).finally(() => setSaving((count) => count - 1));
  }

  const edits = formik.values;
  const values = valuesOf(edits);
  const set = (change: Partial<Values>): void =>
    update(withTyped(base, latest.current.edits, change));
  // The form's own save changes the stored values before its reply is known.
  const clashing = stored && saving === 0 ? merge(stored, edits).clashing : [];
  const clashes = clashing.map((name): Clash => {
    const settle = (kept: Values): void => {
      const { edits } = latest.current;
      setFailure(undefined);
      const typed = { ...edits.typed, [name]: kept[name] };
      update(rebased({ ...edits, typed }, pick(base, [name])));
    };
    return {
      name,
      described: options.describe?.[name] as Clash['described'],
      mine: values[name],
      theirs: base[name],
      keepMine: () => settle(values),
      takeTheirs: () => settle(base),
    };
  });

  const issues = Object.entries(formik.submitCount > 0 ? (formik.errors as FieldIssues) : {});
  const wordIssue = useWordIssue(
    !isSameOnceSaved(values, valuesOf(opened ?? NO_EDITS)) || formik.submitCount > 0,
  );
  const errorAt = (path: string): string | undefined => {
    const issue = issues.find(([at]) => at === path || at.startsWith(`${path}.`));
    return issue && wordIssue(issue[1]);
  };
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
    clashes,
    async submit() {
      if (formik.isSubmitting) return;
      await formik.submitForm();
      setEnded((count) => count + 1);
    },
    save,
    submitting: formik.isSubmitting,
    dirty: !isSameOnceSaved(values, valuesOf(opened ?? NO_EDITS)),
    restored: Boolean(restored),
    reset() {
      update(NO_EDITS, false);
      setStart(options.initialValues);
      setRestored(false);
      setFailure(undefined);
      formik.resetForm({ values: NO_EDITS });
    },
  };
}

/** Those of `fields` whose names hold something else in `now` than in `before`. */
function changesIn<Fields>(fields: Fields, now: unknown, before: unknown): Partial<Fields> {
  const at = (values: unknown, name: string): unknown => Object(values)[name];
  const names = namesOf(Object(fields) as Fields & object);
  return pick<Fields>(
    fields,
    names.filter((name) => !isSameOnceSaved(at(now, name), at(before, name))) as (keyof Fields)[],
  );
}
