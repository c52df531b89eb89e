import { loginSchema, recoverSchema, registerSchema, resetPasswordSchema } from '@treile/domain';
import { SignIns } from '../../database/models';
import { open, read } from '../../http/endpoint';
import { clearRateLimits } from '../../services/rateLimit';
import type { ApiModule } from '../module';
import { logIn, register } from './accounts';
import { mailRecoveryLink, requestRecovery, resetPassword } from './recovery';

export const auth: ApiModule = {
  routes: [
    open({ method: 'post', path: '/auth/register', schema: registerSchema, status: 201, run: register }),
    open({ method: 'post', path: '/auth/login', schema: loginSchema, run: logIn }),
    open({ method: 'post', path: '/auth/recover', schema: recoverSchema, run: requestRecovery }),
    open({ method: 'post', path: '/auth/reset', schema: resetPasswordSchema, run: resetPassword }),
    read({ path: '/auth/me', permission: 'account.use', run: async (call) => call.user }),
    read({
      method: 'post',
      path: '/auth/logout',
      permission: 'account.use',
      run: async (call) => void (await SignIns.destroy({ where: { id: call.signInId } })),
    }),
  ],
  jobs: [mailRecoveryLink],
  routines: [clearRateLimits],
};
