import {createContext, type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {type Action, useAction} from '../useAction';
import type {FocusOrder} from './focusOrder';
import type {SchemaForm} from './useSchemaForm';

export const FormKeyboard = createContext<{focusOrder: FocusOrder; submit(): void} | undefined>(
  undefined,
);

type Props<Typed extends FieldValues, Clean> = {
  form: SchemaForm<Typed, Clean>;
  /** What the keyboard's Next does in the last field. Without it, the keyboard closes. */
  onSubmit?: Action;
  children: ReactNode;
};

export function Form<Typed extends FieldValues, Clean>(props: Props<Typed, Clean>) {
  const {form, onSubmit, children} = props;
  const {run} = useAction(onSubmit);
  const latest = useRef(run);
  useEffect(() => {
    latest.current = run;
  });
  // Held fixed, or each change of state would redraw every field. Fields use `useFormState`.
  const [methods] = useState(() => ({...form}));
  const {focusOrder} = form;
  const keyboard = useMemo(() => ({focusOrder, submit: () => void latest.current()}), [focusOrder]);
  return (
    <FormProvider {...methods}>
      <FormKeyboard value={keyboard}>{children}</FormKeyboard>
    </FormProvider>
  );
}
