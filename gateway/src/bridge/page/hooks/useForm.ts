import type { TargetedSubmitEvent } from 'preact';
import { useState } from 'preact/hooks';
import * as v from 'valibot';
import { getErrorMessage } from '../../../errors';
import { COMMAND_SCHEMAS, type CommandInput, type CommandName } from '../../commands';
import { sendCommand } from '../api';

/** Returns the text of the form's field with this `name`. */
export type FieldReader = (name: string) => string;

/** Error messages by field name. The key `form` holds one that concerns no field. */
export type FormErrors = Partial<Record<string, string>>;

/** Validates `input` on the page, so that `useForm` can show each error beside its field. */
export const submitCommand = <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
): Promise<void> => {
  v.parse(COMMAND_SCHEMAS[name], input);
  return sendCommand(name, input);
};

const convertToFormErrors = (error: unknown): FormErrors =>
  v.isValiError(error)
    ? Object.fromEntries(error.issues.map(issue => [v.getDotPath(issue) ?? 'form', issue.message]))
    : { form: getErrorMessage(error) };

const readField = (form: HTMLFormElement, name: string): string => {
  const control = form.elements.namedItem(name);
  // A partly filled date has an empty value, which must not pass for no date.
  if (control instanceof HTMLInputElement && control.validity.badInput) {
    return 'incomplete';
  }
  const value = new FormData(form).get(name);
  return typeof value === 'string' ? value : '';
};

/** Submits a form once at a time. Its fields are reset only after `submit` has succeeded. */
export const useForm = (submit: (getField: FieldReader) => Promise<void>) => {
  const [errors, setErrors] = useState<FormErrors>({});
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submitForm = async (form: HTMLFormElement) => {
    setIsSubmitting(true);
    try {
      await submit(name => readField(form, name));
      setErrors({});
      form.reset();
    } catch (error) {
      setErrors(convertToFormErrors(error));
    } finally {
      setIsSubmitting(false);
    }
  };

  const onSubmit = (event: TargetedSubmitEvent<HTMLFormElement>) => {
    event.preventDefault();
    if (!isSubmitting) {
      void submitForm(event.currentTarget);
    }
  };
  return { errors, formProps: { onSubmit, noValidate: true, 'aria-busy': isSubmitting } };
};
