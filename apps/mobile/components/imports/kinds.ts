import { dotted, formatDay, levelLabels, type ImportKind, type ImportResult, type RiskLevel } from '@treile/domain';
import type { Href } from 'expo-router';

type Values = Record<string, string | undefined>;

interface KindWording {
  title: string;
  hint: string;
  parent: Href;
  /** The label of the name that the import gives its record, if it makes one. */
  nameLabel?: string;
  /** The label of choosing no site, if it takes one. */
  noSite?: string;
  settings: string[];
  describe: (row: Values) => { title: string; detail: string };
  resultAt: (result: ImportResult) => Href;
}

export const importKinds: Record<ImportKind, KindWording> = {
  workers: {
    title: 'Importar nómina',
    hint: 'Basta con que tenga el RUT y el nombre. Treile no guarda el archivo ni lee los sueldos.',
    parent: '/workers',
    noSite: 'Sin centro',
    settings: ['dateOrder'],
    describe: ({ name = '', rut, position, site, hiredOn }) => ({
      title: name,
      detail: dotted(rut, position, site, hiredOn && `Ingreso: ${formatDay(hiredOn)}`),
    }),
    resultAt: () => '/workers',
  },
  iper: {
    title: 'Importar matriz IPER',
    hint: 'Puede tener portada, títulos y celdas combinadas.',
    parent: '/iper-matrices',
    nameLabel: 'Nombre de la matriz',
    noSite: 'Toda la empresa',
    settings: ['scale'],
    describe: ({ process, task, hazard, risk, probability, consequence, level }) => ({
      title: `${hazard}: ${risk}`,
      detail: dotted(
        `${probability} × ${consequence}, ${levelLabels[level as RiskLevel].toLowerCase()}`,
        `${process} › ${task}`,
      ),
    }),
    resultAt: ({ recordId }) => `/iper-matrices/${recordId}`,
  },
  checklist: {
    title: 'Importar lista de verificación',
    hint: 'Una fila por ítem. La sección y la referencia son opcionales.',
    parent: '/checklist-templates',
    nameLabel: 'Nombre de la lista',
    settings: [],
    describe: ({ text = '', section, reference }) => ({ title: text, detail: dotted(section, reference) }),
    resultAt: ({ recordId }) => `/checklist-templates/${recordId}`,
  },
};
