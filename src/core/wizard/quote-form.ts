import type { z } from 'zod';

import type { Catalog } from '@/core/catalog/types';

/** Formats a number as the user would type it. */
export type FormatInput = (value: number) => string;

/** The rules of one calculator's form. `Values` holds text as typed; `Inputs` is validated. */
export type QuoteForm<Values, Inputs> = {
  /** Some rules depend on other answers, so the schema is built for the current `values`. */
  buildSchema(values: Values, catalog: Catalog): z.ZodType<Inputs, Values>;
  toValues(inputs: Inputs, formatInput: FormatInput): Values;
};

export type Validation<Inputs> = {
  /** Null while any field is invalid. */
  inputs: Inputs | null;
  /** The top-level fields that have an error. */
  invalidFields: PropertyKey[];
  /** Equal for two validations exactly when they have the same errors. */
  errorSignature: string;
};

export function validateValues<Values, Inputs>(
  form: QuoteForm<Values, Inputs>,
  values: Values,
  catalog: Catalog,
): Validation<Inputs> {
  const { data, error } = form.buildSchema(values, catalog).safeParse(values);
  const issues = error?.issues ?? [];

  return {
    inputs: data ?? null,
    invalidFields: issues.flatMap((issue) => issue.path.slice(0, 1)),
    errorSignature: JSON.stringify(issues.map(({ path, message }) => [path, message])),
  };
}
