import type { ApiSchemas } from '../../types';
import type { HttpClient } from './httpClient';

type TokenResponse = ApiSchemas['TokenResponse'];

export function createAuthApi({
  requestBody,
  sendRequestWithToken,
}: HttpClient) {
  return {
    signUp: (data: ApiSchemas['SignUpRequest']) =>
      requestBody<TokenResponse>('POST', '/auth/signup', { data }),

    signIn: (data: ApiSchemas['SignInRequest']) =>
      requestBody<TokenResponse>('POST', '/auth/signin', { data }),

    requestResetCode: (data: ApiSchemas['ForgotPasswordRequest']) =>
      requestBody('POST', '/auth/forgot', { data }),

    verifyResetCode: (data: ApiSchemas['VerifyResetCodeRequest']) =>
      requestBody('POST', '/auth/reset/verify', { data }),

    resetPassword: (data: ApiSchemas['ResetPasswordRequest']) =>
      requestBody<TokenResponse>('POST', '/auth/reset', { data }),

    signOut: (token: string) =>
      sendRequestWithToken(token, { method: 'POST', url: '/auth/signout' }),
  };
}
