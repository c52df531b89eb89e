import { field } from '@treile/domain';
import { boolean, object } from 'yup';
import type { FileRow } from '../../database/models';
import { read, upload } from '../../http/endpoint';
import { FileReply } from '../../http/fileReply';
import { readableFiles } from '../../services/files/attachments';
import { clearLooseFiles, discardFile } from '../../services/files/looseFiles';
import { ensurePreview } from '../../services/files/previews';
import { filePath, storeFile } from '../../services/files/store';
import type { ApiModule } from '../module';

export const files: ApiModule = {
  routes: [
    upload({
      path: '/files',
      permission: 'account.use',
      schema: object({ key: field.id(), name: field.text() }),
      status: 201,
      async run(call, { input, file }) {
        const { id } = await storeFile(call, file.path, {
          ...file,
          name: input.name?.normalize() || file.name,
          key: input.key,
          uploaderId: call.user.id,
        });
        return { fileKey: id };
      },
    }),
    read({
      path: '/files/:id',
      permission: 'account.use',
      schema: object({ preview: boolean() }),
      async run(call, { id, input }) {
        const [file] = (await readableFiles(call, [id])) as [FileRow];
        return input.preview && file.width
          ? new FileReply(await ensurePreview(call.services, file), 'image/jpeg', file.name)
          : new FileReply(filePath(call.services, file), file.mime, file.name);
      },
    }),
    read({
      method: 'delete',
      path: '/files/:id',
      permission: 'account.use',
      run: (call, { id }) => readableFiles(call, [id]).then(() => discardFile(call, id)),
    }),
  ],
  routines: [clearLooseFiles],
};
