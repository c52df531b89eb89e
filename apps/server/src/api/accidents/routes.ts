import {
  accidentCreateSchema,
  accidentEditSchema,
  accidentQuerySchema,
  archiveSchema,
  nodeCreateSchema,
  nodeEditSchema,
  signSchema,
  type CauseNode,
} from '@treile/domain';
import { CauseNodes } from '../../database/models';
import { read, write } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { findOwned } from '../../services/records';
import type { ApiModule } from '../module';
import { archiveAccident, deleteAccident, editAccident, reopenReport, reportAccident, signReport } from './accidents';
import { addNode, editNode, removeNode } from './causeNodes';
import { listAccidents, openAccidents, presentNode, readAccident } from './queries';
import { oirlReport } from './report';

const readNode = async (call: Call, { id }: { id: string }): Promise<CauseNode> =>
  presentNode(await findOwned(call, CauseNodes, id));

const permission = 'investigations.read';
const editing = { method: 'post', permission: 'investigations.edit', reply: readAccident } as const;
const drawing = { ...editing, reply: readNode };

export const accidents: ApiModule = {
  routes: [
    read({ path: '/accidents', permission, schema: accidentQuerySchema, run: listAccidents }),
    read({ path: '/accidents/:id', permission, run: readAccident }),
    write({ ...editing, path: '/accidents', schema: accidentCreateSchema, status: 201, run: reportAccident }),
    write({ ...editing, method: 'patch', path: '/accidents/:id', schema: accidentEditSchema, run: editAccident }),
    write({ ...editing, method: 'delete', path: '/accidents/:id', run: deleteAccident }),
    write({ ...editing, path: '/accidents/:id/oirl', schema: signSchema, run: signReport }),
    write({ ...editing, path: '/accidents/:id/versions', status: 201, run: reopenReport }),
    write({ ...editing, path: '/accidents/:id/archive', schema: archiveSchema, run: archiveAccident }),
    read({ path: '/cause-nodes/:id', permission, run: readNode }),
    write({ ...drawing, path: '/cause-nodes', schema: nodeCreateSchema, status: 201, run: addNode }),
    write({ ...drawing, method: 'patch', path: '/cause-nodes/:id', schema: nodeEditSchema, run: editNode }),
    write({ ...drawing, method: 'delete', path: '/cause-nodes/:id', run: removeNode }),
  ],
  readers: { accident: permission },
  fieldPack: { accidents: { permission, load: openAccidents } },
  signables: [oirlReport],
};
