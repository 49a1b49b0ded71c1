import { codeAnswer, codeRequest } from '@wingcall/rules/signIn.js';
import { ACCESS } from '../../http/access.js';
import { approvalRoutes } from './approvalRoutes.js';
import { forgetOldChallenges } from './CodeService.js';
import { createSignInService } from './SignInService.js';

export default function createSignInFeature(context) {
  const signIn = createSignInService(context);
  // Generous, because a whole company shares the venue's address.
  const spendRequest = context.limits.define('code-request', { points: 600, seconds: 600 });
  const spendAttempt = context.limits.define('code-attempt', { points: 1500, seconds: 600 });
  context.jobs.define('forget-codes', () => forgetOldChallenges(context), { cron: '27 * * * *' });

  return {
    routes: [
      {
        method: 'POST',
        path: '/auth/code/request',
        access: ACCESS.anyone,
        body: codeRequest,
        async handle({ body, request }) {
          await spendRequest(request.ip);
          await signIn.sendCode(body.email);
        },
      },
      {
        method: 'POST',
        path: '/auth/code/verify',
        access: ACCESS.anyone,
        body: codeAnswer,
        async handle({ body, request }) {
          await spendAttempt(request.ip);
          return signIn.withCode(body);
        },
      },
      ...approvalRoutes(context),
    ],
  };
}
