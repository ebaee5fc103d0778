import type {ServerCore} from '../serverCore';

export function addAccountRoutes({router, accounts}: ServerCore): void {
  router.post('/auth/login', ({body}) => accounts.signIn(body), {
    access: 'public',
  });
  router.post('/auth/logout', ({token}) => accounts.revokeToken(token), {
    access: 'authenticated',
    status: 204,
  });
  router.post('/licence/check', ({user}) => accounts.checkLicence(user.id), {
    access: 'authenticated',
  });
}
