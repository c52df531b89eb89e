import { can, importSchema, type ImportInput, type ImportKind, type ImportPreview } from '@treile/domain';
import { Imports, type FileRow } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { Call, WriteCall } from '../../services/context';
import { readableFiles } from '../../services/files/attachments';
import { discardFile } from '../../services/files/looseFiles';
import { filePath } from '../../services/files/store';
import { problems } from '../../services/problem';
import { createRecord, findOwned, pick } from '../../services/records';
import { checklistImporter } from '../checklist-templates/importer';
import { findCompany } from '../companies/queries';
import { matrixImporter } from '../iper-matrices/matrices';
import type { ApiModule } from '../module';
import { rosterImporter } from '../workers/importer';
import type { Importer } from './importer';

const importers: Record<ImportKind, Importer> = {
  workers: rosterImporter,
  checklist: checklistImporter,
  iper: matrixImporter,
};

async function readFile(call: Call, { kind, companyId, fileKey, mapping }: ImportInput): Promise<ImportPreview> {
  if (!can(call.user.role, importers[kind].permission)) throw problems.forbidden();
  await findCompany(call, companyId);
  const [file] = (await readableFiles(call, [fileKey])) as [FileRow];
  const name = mapping?.name || file.name.replace(/(?<=.)\.\w+$/, '');
  return call.services.spreadsheets.read({
    path: filePath(call.services, file),
    mime: file.mime,
    kind,
    mapping: { ...mapping, name },
  });
}

async function previewImport(call: Call, { input }: Arguments<ImportInput>): Promise<ImportPreview<unknown>> {
  const preview = await readFile(call, input);
  return importers[input.kind].compare?.(call, input.companyId, preview) ?? preview;
}

/** Saves the rows that the same request's preview shows, all or none, and deletes the file. */
async function confirmImport(call: WriteCall, { input }: Arguments<ImportInput>): Promise<string> {
  const { kind, companyId } = input;
  const preview = await readFile(call, input);
  const [question] = preview.questions;
  if (question) throw problems.invalid(question.message, 'mapping');
  if (preview.rows.length === 0) throw problems.invalid('El archivo no tiene filas que se puedan importar.', 'fileKey');
  const result = await importers[kind].commit(call, companyId, preview);
  const { id } = await createRecord(call, 'import', Imports, {
    kind,
    companyId,
    skipped: preview.problems.length,
    ...result,
  });
  await discardFile(call, input.fileKey);
  return id;
}

export const imports: ApiModule = {
  routes: [
    read({
      method: 'post',
      path: '/imports/preview',
      permission: 'imports.run',
      schema: importSchema,
      run: previewImport,
    }),
    write({
      method: 'post',
      path: '/imports',
      permission: 'imports.run',
      schema: importSchema,
      status: 201,
      run: confirmImport,
      reply: async (call, { id }) =>
        pick(await findOwned(call, Imports, id), ['id', 'kind', 'added', 'updated', 'skipped', 'recordId']),
    }),
  ],
};
