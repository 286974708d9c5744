import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from '@trayecto/domain/common/zod';
import { ApiError, errorMessage } from '@/services/apiError';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormStatus {
  /** A failure that belongs to no field, or that some field is at fault. */
  error: string | undefined;
  hasFieldErrors: boolean;
  submitCount: number;
  isSubmitting: boolean;
  hasUnsavedInput: boolean;
}

export interface SchemaForm<
  Input extends FieldValues,
  Output,
> extends FormStatus {
  values: Input;
  /** The props that tie a field component to one of the form's values. */
  field<Name extends Path<Input>>(
    name: Name
  ): BoundField<PathValue<Input, Name>>;
  /** Validates, then runs `action`. If it fails, what was typed stays. */
  handle(action: (data: Output) => Promise<unknown>): () => void;
}

/** A form checked by the same schema that the server uses. */
export function useSchemaForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaults: DefaultValues<NoInfer<Input>>
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const values = useWatch({ control: form.control }) as Input;
  const {
    errors,
    isDirty,
    isSubmitted,
    isSubmitting,
    isSubmitSuccessful,
    submitCount,
  } = form.formState;

  function showFailure(failure: unknown): void {
    const field = failure instanceof ApiError ? failure.field : undefined;
    const name = field && get(values, field) !== undefined ? field : 'root';
    form.setError(name as Path<Input>, { message: errorMessage(failure) });
  }

  return {
    values,
    field: name => ({
      value: get(values, name),
      onChange: value =>
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
      error: (get(errors, name) as FieldError | undefined)?.message,
    }),
    handle: action => () => {
      if (!isSubmitting)
        void form.handleSubmit(data => action(data).catch(showFailure))();
    },
    error: errors.root?.message,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    submitCount,
    isSubmitting,
    hasUnsavedInput: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
