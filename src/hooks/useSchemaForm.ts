import type { ErrorCode } from '@headland/contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as v from 'valibot';
import { getErrorCode, getErrorMessage } from '../stores/errorMessage';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: v.GenericSchema<Input, Output>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field beside which each of these server errors is shown. */
  errorFields?: Partial<Record<ErrorCode, Path<NoInfer<Input>>>>;
}

/** A form that validates with the same schema as the server. */
export const useSchemaForm = <Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: SchemaFormOptions<Input, Output>) => {
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const [, field] =
        Object.entries(errorFields).find(([code]) => code === getErrorCode(error)) ?? [];
      form.setError(field ?? 'root', { message: getErrorMessage(error) });
    }
  });

  return {
    control: form.control,
    setFocus: form.setFocus,
    reset: form.reset,
    submit: () => {
      if (!isSubmitting) {
        void submit();
      }
    },
    isSubmitting,
    isSubmitted: isSubmitSuccessful,
    isDirty,
    submitError: errors.root?.message ?? null,
  };
};
