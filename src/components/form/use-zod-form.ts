import { toNestErrors } from '@hookform/resolvers';
import {
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** Connects an input to one field of a form. */
export interface FieldBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

// Metro resolves `@hookform/resolvers/zod` to CommonJS, which would bundle a second copy of react-hook-form.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** `Input` is what the user types; `Output` is what the schema parses it to. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  // FormFields scrolls to the first error. Focusing it too would cover the form with the keyboard.
  return useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
}
