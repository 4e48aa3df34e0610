import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod/v3';
import { explain, Problem } from '../utils/errors';

export type CheckedFormOptions<Values extends FieldValues> = {
  schema: ZodType<Values, ZodTypeDef, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  onSubmit(values: Values): unknown;
  /** Which field each problem's code belongs beside. Others become `failure`. */
  blame?: Record<string, FieldPath<NoInfer<Values>>>;
};

export function useCheckedForm<Values extends FieldValues>({
  schema,
  initial,
  onSubmit,
  blame = {},
}: CheckedFormOptions<Values>) {
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial,
  });
  const { errors, isSubmitting } = form.formState;

  const checkAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof Problem && blame[error.code ?? ''];
      form.setError(field || 'root', { message: explain(error) });
    }
  });

  return {
    ...form,
    busy: isSubmitting,
    failure: errors.root?.message,
    submit: () => (isSubmitting ? undefined : checkAndSubmit()),
  };
}
