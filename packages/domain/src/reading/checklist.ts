import { checklistItemSchema, type ChecklistItem } from '../checklists';
import type { importFields } from '../imports';
import { limits } from '../limits';
import { formatNumber } from '../text';
import { isNothing, oneLine, ReadError } from './cells';
import type { Reader } from './reader';

export type ChecklistRow = Omit<ChecklistItem, 'id'>;

const rowSchema = checklistItemSchema.omit(['id']);

export const checklistReader: Reader<keyof typeof importFields.checklist, ChecklistRow> = {
  columns: {
    section: { exact: /^(seccion|categoria|tema|grupo|ambito|capitulo|area)$/ },
    text: {
      required: true,
      exact:
        /^(queseverifica|texto|(pregunta|requisito|descripcion|criterio|aspecto|punto|condicion|elemento)(e?s)?(a?(evaluar|verificar|revisar|inspeccionar|control|item))?)$/,
      loose: /^items?($|a)|^verificacion/,
    },
    reference: { exact: /^(referencia|norma|normativa|articulo|base|fundamento)(legal)?$/ },
  },
  begin(rows) {
    if (rows.filter(({ cells }) => cells.text).length > limits.templateItems) {
      throw new ReadError(
        `Una lista puede tener hasta ${formatNumber(limits.templateItems)} ítems. Divida el archivo.`,
      );
    }
    let section = '';
    return {
      read({ cells: { text, reference, section: named } }) {
        // A section is often written once, beside its first item or on a row of its own.
        section = oneLine(named) || section;
        if ((!text && !reference) || text === named) return null;
        return rowSchema.validateSync({
          section,
          text: oneLine(text),
          reference: isNothing(reference) ? null : oneLine(reference),
        });
      },
    };
  },
};
