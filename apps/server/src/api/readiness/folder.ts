import { basename, dirname } from 'node:path/posix';
import {
  chileDay,
  formatDay,
  formatInstant,
  formatNumber,
  formatPeriod,
  inspectionFolderSchema,
  NOT_A_RULING,
} from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import { Workers, type ArchiveRow } from '../../database/models';
import type { ArchiveEntry } from '../../services/archives';
import type { Scope } from '../../services/context';
import * as block from '../../services/pdf/blocks';
import { companyDocument } from '../../services/pdf/companyDocument';
import { table, textTable } from '../../services/pdf/table';
import { findOwned, groupBy } from '../../services/records';
import { lookUpNames } from '../../services/signing/parties';
import { archiveModule } from '../archives/archiveModule';
import { findCompany } from '../companies/queries';
import { periodAsked } from '../dashboard/inputs';
import type { ApiModule } from '../module';
import { folderContents, madeFile, type FolderContents } from './folderContents';

const TITLE = 'Carpeta de fiscalización';

function indexBody(folder: ArchiveRow, person: string, { files, gaps }: FolderContents): Content[] {
  return [
    block.title(TITLE),
    block.factsGrid({
      Persona: person,
      Período: !person && formatPeriod(folder),
      Preparada: formatInstant(folder.createdAt),
      Archivos: formatNumber(files.length),
    }),
    block.small(`${NOT_A_RULING} Bajo cada archivo va su huella SHA-256.`),
    ...[...groupBy(files, ({ name }) => dirname(name))].map(([section, sectionFiles]) =>
      table({
        heading: block.sectionHeading(section),
        dense: true,
        columns: [{}],
        rows: sectionFiles.map(({ name, sha256 }) => [[basename(name), block.small(sha256)]]),
      }),
    ),
    textTable(
      block.sectionHeading('Lo que falta'),
      [['Materia', 'Situación'], ...gaps],
      'No se detectaron registros faltantes.',
    ),
  ];
}

async function folderEntries(scope: Scope, folder: ArchiveRow): Promise<ArchiveEntry[]> {
  const contents = await folderContents(scope, folder);
  contents.files.sort((a, b) => (a.name < b.name ? -1 : 1));
  const nameOf = await lookUpNames(scope, [folder.workerId]);
  const heading = { title: TITLE, reference: `Índice del ${formatDay(chileDay(folder.createdAt))}` };
  const index = await companyDocument(
    scope,
    folder.companyId ?? '',
    heading,
    indexBody(folder, nameOf(folder.workerId), contents),
  );
  const sums = contents.files.map((file) => `${file.sha256}  ${file.name}\n`).join('');
  return [madeFile('00 Índice.pdf', index), ...contents.files, madeFile('SHA256SUMS.txt', Buffer.from(sums))];
}

export const inspectionFolders: ApiModule = archiveModule({
  kind: 'inspection_folder',
  path: '/inspection-folders',
  permission: 'readiness.share',
  schema: inspectionFolderSchema,
  async describe(call, { workerId, ...query }) {
    const period = await periodAsked(call, query);
    const { name } = workerId
      ? await findOwned(call, Workers, workerId, { where: { companyId: period.companyId } })
      : await findCompany(call, period.companyId);
    // A person's folder has their whole history, unless a start is given.
    return {
      ...period,
      ...(workerId && !query.from && { from: '1900-01-01' }),
      workerId,
      name: `Carpeta ${name} ${chileDay()}`,
    };
  },
  entriesOf: folderEntries,
});
