import { v4 as generateUuid } from 'uuid';
import { createAccount } from '../factories';
import { requireRow, RouteError, type RouteHandlers } from './routeTypes';
import { createServerData, type ServerData } from './serverData';

function createSession(data: ServerData) {
  const token = generateUuid();
  data.sessionTokens = [...data.sessionTokens, token];
  return { token };
}

function verifyResetCode(data: ServerData, code: string): void {
  if (code !== data.resetCode) {
    throw new RouteError({
      status: 400,
      code: 'invalid_reset_code',
      message: 'That code is wrong or has expired.',
    });
  }
}

export const accountRoutes: RouteHandlers = {
  'POST /auth/signup': (data, { body }) => {
    data.account = createAccount({ email: body.email, marketplaceLink: null });
    data.password = body.password;
    return createSession(data);
  },

  'POST /auth/signin': (data, { body }) => {
    if (body.email !== data.account?.email || body.password !== data.password) {
      throw new RouteError({
        status: 400,
        code: 'invalid_credentials',
        message: 'Wrong email or password.',
      });
    }
    return createSession(data);
  },

  'POST /auth/forgot': () => {},

  'POST /auth/reset/verify': (data, { body }) => verifyResetCode(data, body.code),

  'POST /auth/reset': (data, { body }) => {
    verifyResetCode(data, body.code);
    data.password = body.password;
    data.sessionTokens = [];
    return createSession(data);
  },

  'POST /auth/signout': (data, { headers }) => {
    data.sessionTokens = data.sessionTokens.filter(
      token => headers.Authorization !== `Bearer ${token}`,
    );
  },

  'GET /account': data => requireRow(data.account),

  'PATCH /account': (data, { body }) => {
    data.account = { ...requireRow(data.account), ...body };
    return data.account;
  },

  'DELETE /account': data => {
    Object.assign(data, createServerData({ account: null }));
  },

  'POST /feedback': () => ({ id: generateUuid() }),
};
