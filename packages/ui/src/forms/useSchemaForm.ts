import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, ISchema } from 'yup';

/**
 * A form that validates and normalizes with `schema`. `createDefaults` runs once, so an id
 * generated there is the same for every retry of the request.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: ISchema<Values>,
  createDefaults: () => NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const [defaultValues] = useState(createDefaults);
  const resolver = yupResolver(schema as AnyObjectSchema) as Resolver<Values>;
  return useForm<Values>({ resolver, defaultValues });
}
