import { field, normalizePhone } from '../fields';
import { importFields } from '../imports';
import { limits } from '../limits';
import { normalizeRut } from '../rut';
import { abridge } from '../text';
import type { Sex, Worker } from '../workers';
import { compact, isNothing, oneLine, ReadError } from './cells';
import { parseDay } from './days';
import type { RawRow, Reader } from './reader';

type Field = keyof typeof importFields.workers;

/** What the file does not give is left out, so that it blanks nothing. */
export type RosterRow = Pick<Worker, 'rut' | 'name'> &
  Partial<Pick<Worker, 'position' | 'email' | 'phone' | 'sex' | 'hiredOn'>> & { site?: string };

const SEXES: [RegExp, Sex][] = [
  [/^(f|fem.*|mujer)$/, 'female'],
  [/^(m|h|masc.*|male|hombre|varon)$/, 'male'],
  [/^(x|otro|nobinari[oae])$/, 'other'],
];
const emailSchema = field.email();

const shortText = (text: string): string | null => (text.length <= limits.nameLength ? oneLine(text) : null);

function rutText({ cells: { rut, checkDigit } }: RawRow<Field>): string {
  // A spreadsheet that took them for numbers writes 41,000,001 or 41000001.0.
  const [body = '', digit] = [rut, checkDigit].map((text) => text.replace(/[.,]0{1,2}$/, '').replaceAll(',', '.'));
  return digit && !body.includes('-') ? `${body}-${digit}` : body;
}

function fullName({ name, surname, secondSurname }: Record<Field, string>): string {
  const surnames = [surname, secondSurname].filter((part) => !isNothing(part)).join(' ');
  return !name || ` ${name} `.includes(` ${surnames} `) ? name : `${name} ${surnames}`.trim();
}

function parsed<Value>(
  name: Field,
  text: string,
  parse: (text: string) => Value | null | undefined | false,
): Value | undefined {
  if (isNothing(text)) return undefined;
  const value = parse(text);
  if (!value) throw new ReadError(`${importFields.workers[name]}: «${abridge(text, 60)}» no es un valor válido.`);
  return value;
}

export const rosterReader: Reader<Field, RosterRow> = {
  columns: {
    rut: {
      required: true,
      exact: /^(n|nro|numero)?(rut|run|cedula(identidad)?)(trabajador|empleado|colaborador|funcionario)?$/,
      loose: /^ru[tn](?!a)|documento/,
      never: /empresa|empleador|jefe|supervisor/,
    },
    checkDigit: { exact: /^(dv|dvrut|rutdv|dig|digito(verificador)?)$/ },
    name: {
      required: true,
      exact: /^(nombres?(completo|trabajador|empleado|yapellidos?)?|apellidos?ynombres?)$/,
      loose: /^nombre|^(trabajador|empleado|colaborador|funcionario)a?$/,
      never: /empresa|cargo|centro|jefe|supervisor|banco|afp|sucursal|area/,
    },
    surname: { exact: /^(apellidos?(p|pat|paterno|1)?|(a|ap)?paterno|primerapellido)$/ },
    secondSurname: { exact: /^(apellido(m|mat|materno|2)|(a|ap)?materno|segundoapellido)$/ },
    position: {
      exact: /^((nombre)?cargo|puesto(trabajo)?)$/,
      loose: /cargo|^(funcion|ocupacion|oficio|labor)$/,
      never: /^cod|^id/,
    },
    site: { exact: /^(centrotrabajo|centro|faena|obra|sucursal|planta|lugartrabajo|sede|establecimiento)$/ },
    email: { exact: /^(correo(electronico)?|e?mail)(personal)?$/, loose: /correo|mail/ },
    phone: { exact: /^(telefono)?(celular|movil)$/, loose: /^(telefono|fono|tel$)/, never: /emergencia/ },
    sex: { exact: /^(sexo|genero)$/ },
    hiredOn: {
      exact: /^(f|fec|fecha)?(ingreso|contratacion)$/,
      loose: /^fecha(ingreso|inicio|contrato)|^iniciocontrato/,
    },
  },
  begin(rows, { dateOrder }) {
    const seenAt = new Map<string, number>();
    // Beside H for hombre, M is mujer.
    const usesH = rows.some(({ cells }) => /^h$/i.test(cells.sex));
    // With the check digits left out, one RUT in eleven would pass as someone else's.
    const bare = rows.map(rutText).filter((text) => /^[\d.]+$/.test(text));
    const lacksDigits = bare.filter((text) => !normalizeRut(text)).length > Math.max(1, bare.length / 2);
    const monthFirst = rows.find(({ cells: { hiredOn } }) => hiredOn && !parseDay(hiredOn) && parseDay(hiredOn, 'mdy'));
    const doubt =
      monthFirst &&
      `La fila ${monthFirst.row} trae la fecha «${monthFirst.cells.hiredOn}», que parece tener el mes antes del día. Indique el orden.`;
    return {
      questions: doubt && !dateOrder ? [{ about: 'dateOrder', message: doubt }] : [],
      read(raw) {
        const { row, cells } = raw;
        const written = rutText(raw);
        const rut = normalizeRut(written);
        if (!rut && [cells.rut, cells.name].some((text) => /^(sub)?total/i.test(text))) return null;
        if (!written) throw new ReadError('Falta el RUT.');
        if (lacksDigits && /^[\d.]+$/.test(written))
          throw new ReadError(`Al RUT «${written}» parece faltarle el dígito verificador.`);
        if (!rut) throw new ReadError(`El RUT «${abridge(written, 40)}» no es válido: revise su dígito verificador.`);
        if (seenAt.has(rut)) throw new ReadError(`Tiene el mismo RUT que la fila ${seenAt.get(rut)}.`);
        seenAt.set(rut, row);
        const name = parsed('name', fullName(cells), shortText);
        if (!name) throw new ReadError('Falta el nombre.');
        return {
          rut,
          name,
          position: parsed('position', cells.position, shortText),
          site: parsed('site', cells.site, shortText),
          email: parsed('email', cells.email, (text) => emailSchema.isValidSync(text) && text.toLowerCase()),
          phone: parsed('phone', cells.phone.replace(/^0$/, ''), normalizePhone),
          sex: parsed('sex', cells.sex, (text) =>
            usesH && /^m$/i.test(text) ? 'female' : SEXES.find(([words]) => words.test(compact(text)))?.[1],
          ),
          hiredOn: parsed('hiredOn', cells.hiredOn, (text) => parseDay(text, dateOrder)),
        };
      },
    };
  },
};
