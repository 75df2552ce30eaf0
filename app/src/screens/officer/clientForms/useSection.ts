import {get, useFormContext, useFormState, useWatch} from 'react-hook-form';

export const namesIn =
  <Typed>(path?: string) =>
  (field: keyof Typed & string) =>
    path ? `${path}.${field}` : field;

/** The values of a section of fields, which is the whole form or the part at `path`. */
export function useSection<Typed extends object>(path?: string) {
  const form = useFormContext();
  useWatch();
  const {errors, isSubmitted} = useFormState();
  const nameOf = namesIn<Typed>(path);
  return {
    typed: (path ? form.getValues(path) : form.getValues()) as Typed,
    nameOf,
    errorOf: (field: keyof Typed & string): string | undefined =>
      get(errors, `${nameOf(field)}.type`),
    set<Field extends keyof Typed & string>(field: Field, value: Typed[Field]) {
      form.setValue(nameOf(field), value as unknown, {
        shouldDirty: true,
        shouldValidate: isSubmitted && !!get(errors, nameOf(field)),
      });
    },
  };
}
