import { open } from '../../http/endpoint';
import { Problem } from '../../services/problem';
import type { ApiModule } from '../module';

export const health: ApiModule = {
  routes: [
    open({
      method: 'get',
      path: '/health',
      async run({ db }) {
        await db.authenticate().catch(() => {
          throw new Problem(503, 'database_down', 'La base de datos no responde.');
        });
        return { status: 'ok' };
      },
    }),
  ],
};
