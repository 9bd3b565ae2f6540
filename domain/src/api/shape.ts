import Joi from 'joi';

/** A joi schema paired with the type of the value it accepts, which joi does not infer. */
export interface Shape<Value = unknown> {
  readonly schema: Joi.Schema;
  /** Never set at runtime. */
  readonly typeMarker?: { value: Value };
}

export type Infer<S> = S extends Shape<infer Value> ? Value : never;

type Fields = Record<string, Shape>;

type OptionalKeys<F extends Fields> = {
  [Key in keyof F]: undefined extends Infer<F[Key]> ? Key : never;
}[keyof F];

type Flatten<T> = { [Key in keyof T]: T[Key] };

type InferFields<F extends Fields> = Flatten<
  { [Key in Exclude<keyof F, OptionalKeys<F>>]: Infer<F[Key]> } & {
    [Key in OptionalKeys<F>]?: Infer<F[Key]>;
  }
>;

/** Builds the schema on first use: the app loads hundreds of shapes at launch and validates few. */
function createLazyShape<Value>(buildSchema: () => Joi.Schema): Shape<Value> {
  let schema: Joi.Schema | undefined;
  return {
    get schema() {
      return (schema ??= buildSchema());
    },
  };
}

/** Shapes are required unless wrapped in `optional`. */
export function defineShape<Value>(buildSchema: () => Joi.Schema): Shape<Value> {
  return createLazyShape(() => buildSchema().required());
}

export function optional<Value>(shape: Shape<Value>): Shape<Value | undefined> {
  return createLazyShape(() => shape.schema.optional());
}

/** Also reads what an empty form field sends as absent. */
export function optionalOrEmpty<Value>(shape: Shape<Value>): Shape<Value | undefined> {
  return createLazyShape(() => shape.schema.optional().empty(Joi.valid('', null)));
}

export function nullable<Value>(shape: Shape<Value>): Shape<Value | null> {
  return createLazyShape(() => shape.schema.allow(null));
}

export function oneOf<const Value extends string>(...values: Value[]): Shape<Value> {
  return defineShape(() => Joi.string().valid(...values));
}

export function list<Item>(item: Shape<Item>, maxLength?: number): Shape<Item[]> {
  return defineShape(() => {
    // A required item schema would make joi reject the empty array.
    const schema = Joi.array().items(item.schema.optional());
    return maxLength === undefined ? schema : schema.max(maxLength);
  });
}

export function nonEmpty<Item>(shape: Shape<Item[]>): Shape<Item[]> {
  return refine(shape, (items) => (items.length > 0 ? undefined : 'Choose at least one'));
}

export function object<F extends Fields>(fields: F): Shape<InferFields<F>> {
  return defineShape(() => {
    const schemas = Object.entries(fields).map(([key, shape]) => [key, shape.schema] as const);
    return Joi.object(Object.fromEntries(schemas));
  });
}

export function extend<Base extends object, F extends Fields>(
  base: Shape<Base>,
  fields: F,
): Shape<Flatten<Base & InferFields<F>>> {
  return createLazyShape(() =>
    (base.schema as Joi.ObjectSchema).concat(object(fields).schema as Joi.ObjectSchema),
  );
}

/** An object that is trusted as it is, such as a record chosen from a list. For forms only. */
export function anyObject<Value extends object>(): Shape<Value> {
  return defineShape(() => Joi.object());
}

export function optionalFields<F extends Fields>(fields: F) {
  const entries = Object.entries(fields).map(([key, shape]) => [key, optional(shape)]);
  return Object.fromEntries(entries) as { [Key in keyof F]: Shape<Infer<F[Key]> | undefined> };
}

export function record<Value>(
  key: Shape<string>,
  value: Shape<Value>,
): Shape<Record<string, Value>> {
  return defineShape(() => Joi.object().pattern(key.schema, value.schema));
}

export function union<Members extends Shape[]>(...members: Members): Shape<Infer<Members[number]>> {
  return defineShape(() => Joi.alternatives(members.map((member) => member.schema)));
}

/** Adds a rule. `findProblem` returns the text shown under the field, or undefined when valid. */
export function refine<Value>(
  shape: Shape<Value>,
  findProblem: (value: Value) => string | undefined,
): Shape<Value> {
  const checkRule: Joi.CustomValidator<Value> = (value, helpers) => {
    const problem = findProblem(value);
    return problem === undefined ? value : helpers.error('any.problem', { problem });
  };
  return createLazyShape(() => shape.schema.custom(checkRule));
}

/** Adds a rule across the fields of an object, and reports its problem under `field`. */
export function refineField<Value extends object>(
  shape: Shape<Value>,
  field: keyof Value & string,
  findProblem: (value: Value) => string | undefined,
): Shape<Value> {
  const checkRule: Joi.CustomValidator<Value> = (value, helpers) => {
    const problem = findProblem(value);
    if (problem === undefined) return value;
    const fieldState = helpers.state.localize?.([...(helpers.state.path ?? []), field]);
    return helpers.error('any.problem', { problem }, fieldState);
  };
  return createLazyShape(() => shape.schema.custom(checkRule));
}
