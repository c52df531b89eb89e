import {
  array,
  number,
  setLocale,
  string,
  type AnyObject,
  type ObjectSchema,
  type ArraySchema,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { isDay, isInstant } from './dates';
import { limits } from './limits';
import { normalizeRut } from './rut';
import { formatNumber, storableText } from './text';

setLocale({
  mixed: {
    default: 'Revise este dato.',
    required: 'Complete este campo.',
    defined: 'Complete este campo.',
    notNull: 'Complete este campo.',
    oneOf: 'Elija una de las opciones.',
    notType: 'Este dato no tiene el formato esperado.',
  },
  string: { max: ({ max }) => `Use como máximo ${formatNumber(max)} caracteres.` },
  number: {
    integer: 'Escriba un número entero.',
    min: ({ min }) => `El mínimo es ${formatNumber(min)}.`,
    max: ({ max }) => `El máximo es ${formatNumber(max)}.`,
  },
  array: {
    min: ({ min }) => `Agregue al menos ${formatNumber(min)}.`,
    max: ({ max }) => `El máximo es ${formatNumber(max)} elementos.`,
  },
});

export const FILE_TOO_LARGE = `El archivo supera el máximo de ${limits.fileBytes / 2 ** 20} MB.`;
export const TOO_MANY_PHOTOS = `Puede adjuntar hasta ${limits.photosPerRecord} fotos. Quite una para agregar otra.`;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

/** `+56912345678`. A number with no country code is taken as Chilean. */
export function normalizePhone(input: string): string | null {
  const dialled = input.replace(/[\s().-]/g, '');
  const chilean = /^(?:\+?56|0)?([2-9]\d{8})$/.exec(dialled);
  if (chilean) return `+56${chilean[1]}`;
  return /^\+(?!56)[1-9]\d{7,14}$/.test(dialled) ? dialled : null;
}

function cleaned(clean: (value: string) => string | null): StringSchema {
  return string().transform((value: unknown) => (typeof value === 'string' ? clean(value) : value));
}

function checked(schema: StringSchema, isValid: (value: string) => boolean, message: string): StringSchema {
  return schema.test({ name: 'format', message, skipAbsent: true, test: (value) => isValid(value ?? '') });
}

/** The inputs that forms and routes share. In the formatted ones, a blank counts as no value. */
export const field = {
  text: (max: number = limits.nameLength): StringSchema => cleaned((value) => storableText(value).trim()).max(max),

  id: (): StringSchema =>
    checked(
      cleaned((value) => value.toLowerCase() || null),
      isId,
      'El identificador no es válido.',
    ).meta({ format: 'uuid' }),

  rut: (): StringSchema =>
    checked(
      cleaned((value) => normalizeRut(value) ?? (value.trim() || null)),
      (value) => normalizeRut(value) !== null,
      'El RUT no es válido. Revise el número y su dígito verificador.',
    ),

  email: (): StringSchema =>
    cleaned((value) => value.trim().toLowerCase() || null)
      .max(254)
      .email('Escriba un correo como nombre@empresa.cl.'),

  phone: (): StringSchema =>
    checked(
      cleaned((value) => normalizePhone(value) ?? (value.trim() || null)),
      (value) => normalizePhone(value) !== null,
      'Escriba un teléfono como 9 1234 5678.',
    ),

  day: (): StringSchema =>
    checked(
      cleaned((value) => value || null),
      isDay,
      'Indique una fecha válida.',
    ).meta({ format: 'date' }),

  instant: (): StringSchema =>
    checked(
      cleaned((value) => (isInstant(value) ? new Date(value).toISOString() : value || null)),
      isInstant,
      'Indique una fecha y hora válidas.',
    ).meta({ format: 'date-time' }),

  count: (max: number): NumberSchema =>
    number()
      .transform((value: unknown, typed: unknown) => {
        if (typeof typed !== 'string') return value;
        // A Chilean types one thousand two hundred as 1.200.
        if (/^\d{1,3}(\.\d{3})+$/.test(typed.trim())) return Number(typed.replaceAll('.', ''));
        return typed.trim() === '' ? undefined : value;
      })
      .typeError('Escriba un número entero.')
      .integer()
      .min(0)
      .max(max),

  decimal: (max: number): NumberSchema =>
    number()
      .transform((value: unknown, typed: unknown) =>
        typeof typed === 'string' ? (typed.trim() === '' ? undefined : Number(typed.replace(',', '.'))) : value,
      )
      .typeError('Escriba un número, como 1,5.')
      .max(max),

  /** One of the keys of a table of labels. */
  choice: <Value extends string>(labels: Record<Value, unknown>): StringSchema<Value | undefined> =>
    string<Value>().oneOf(Object.keys(labels) as Value[]),

  optionalChoice: <Value extends string>(labels: Record<Value, unknown>): StringSchema<Value | null | undefined> =>
    field
      .choice(labels)
      .transform((value: unknown) => (value === '' ? null : value))
      .nullable(),

  photoKeys: (): ArraySchema<string[] | undefined, object> =>
    array(field.id().required()).max(limits.photosPerRecord, TOO_MANY_PHOTOS),
};

export function hasNoRepeats<Item>(items: readonly Item[] | undefined, keyOf: (item: Item) => unknown): boolean {
  return !items || new Set(items.map((item) => item && keyOf(item))).size === items.length;
}

/** The schema of a PATCH: any field may be left out, and one that the form requires still cannot be blanked. */
export function editOf<Form extends AnyObject>(form: ObjectSchema<Form>): ObjectSchema<Partial<Form>> {
  const required = Object.entries(form.describe().fields)
    .filter(([, description]) => 'optional' in description && !description.optional)
    .map(([name]) => name);
  return form.partial().test('not-blank', (values: AnyObject | undefined, context) => {
    const blank = required.find((name) => values?.[name] === '');
    return !blank || context.createError({ path: blank, message: 'Complete este campo.' });
  }) as unknown as ObjectSchema<Partial<Form>>;
}
