import {useState} from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  set,
  useForm,
} from 'react-hook-form';
import type {z} from 'zod';
import {problemFromIssue} from '@field/core/problems/fromIssue';
import type {Problem} from '@field/core/problems/problem';
import {t} from '../../locales/i18n';
import {problemText} from '../../locales/problemText';
import {toast} from '../toast/toast';
import {createFocusOrder} from './focusOrder';

/** Not `root`, which react-hook-form clears before it decides whether to submit. */
const WHOLE_FORM = 'wholeForm';

const resolverFor =
  <Typed extends FieldValues, Clean>(
    schema: z.ZodType<Clean, Typed>,
  ): Resolver<Typed, unknown, Clean> =>
  typed => {
    const parsed = schema.safeParse(typed);
    if (parsed.success) return {values: parsed.data, errors: {}};
    const errors: FieldErrors<Typed> = {};
    for (const problem of parsed.error.issues.map(problemFromIssue)) {
      const {code, field = WHOLE_FORM} = problem;
      const message = code === 'notAChoice' ? t('common.chooseOne') : problemText(problem);
      if (!get(errors, field)) set(errors, field, {type: code, message});
    }
    return {values: {}, errors};
  };

/** A form whose `schema` turns what was typed into clean values. Draw it inside `Form`. */
export function useSchemaForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: Typed,
) {
  const [focusOrder] = useState(createFocusOrder);
  const form = useForm<Typed, unknown, Clean>({
    resolver: resolverFor(schema),
    defaultValues: defaultValues as DefaultValues<Typed>,
    shouldFocusError: false,
  });

  return Object.assign(form, {
    focusOrder,
    /** The action for the form's main button. With errors, it goes to the first one instead. */
    submit: (onClean: (values: Clean) => unknown) => () =>
      form.handleSubmit(onClean, errors => {
        const message: string | undefined = get(errors, `${WHOLE_FORM}.message`);
        if (message) toast.error(message);
        return focusOrder.focusFirst(name => Boolean(get(errors, name)));
      })(),
    /** Shows why a save was refused: each problem under its field, or else as a toast. */
    showProblems<Found extends Problem>(
      problems: readonly Found[],
      nameOf = (problem: Found) => problem.field,
    ) {
      const names = new Set<string>();
      for (const problem of problems) {
        const [name, message] = [nameOf(problem), problemText(problem)];
        if (name && focusOrder.has(name)) {
          names.add(name);
          form.setError(name as Path<Typed>, {type: problem.code, message});
        } else {
          toast.error(message);
        }
      }
      void focusOrder.focusFirst(name => names.has(name));
    },
  });
}

export type SchemaForm<Typed extends FieldValues, Clean> = ReturnType<
  typeof useSchemaForm<Typed, Clean>
>;
