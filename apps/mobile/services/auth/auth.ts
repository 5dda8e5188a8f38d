import type {
  LinkRequest,
  LoginRequest,
  SignedIn,
  SignedInDevice,
  VerifyRequest,
} from '@fourmost/core';
import type { Api } from '../api/api';
import { deviceName } from './deviceName';

export interface Login {
  name: string;
  email: string;
  password: string;
}

export function createAuth(api: Api) {
  const post = <T = void>(url: string, data?: object) =>
    api.request<T>({ method: 'POST', url, data });
  return {
    sendCode: (request: LinkRequest) => post('/auth/link', request),
    verify: (request: VerifyRequest) => post<SignedIn>('/auth/verify', { ...request, deviceName }),
    login: (request: LoginRequest) => post<SignedIn>('/auth/login', { ...request, deviceName }),
    logout: () => post('/auth/logout'),
    deleteAccount: () => api.request({ method: 'DELETE', url: '/account' }),
    listDevices: () => api.request<SignedInDevice[]>({ url: '/account/devices' }),
    signOutDevice: (id: string) => api.request({ method: 'DELETE', url: `/account/devices/${id}` }),
  };
}

export type Auth = ReturnType<typeof createAuth>;
