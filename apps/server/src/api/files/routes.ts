import { field } from '@treile/domain';
import { boolean, object } from 'yup';
import type { FileRow } from '../../database/models';
import { read, upload } from '../../http/endpoint';
import { FileReply } from '../../http/fileReply';
import { readableFiles } from '../../services/files/attachments';
import { filePath, previewPath, storeFile } from '../../services/files/store';
import type { ApiModule } from '../module';

export const files: ApiModule = {
  routes: [
    upload({
      path: '/files',
      permission: 'account.use',
      schema: object({ key: field.id() }),
      status: 201,
      async run(call, { input, file }) {
        const { id } = await storeFile(call, file.path, { ...file, key: input.key, uploaderId: call.user.id });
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
          ? new FileReply(previewPath(call.services, file), 'image/jpeg', file.name)
          : new FileReply(filePath(call.services, file), file.mime, file.name);
      },
    }),
  ],
};
