import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { signIn, signUp } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import demo from '../../dev/demo.json';

export interface Credentials {
  email: string;
  password: string;
}

export interface Account extends Credentials {
  token: string;
  /** Pass it as `client` to a function of `@/api/generated` to call the server as this user. */
  api: Client;
}

function createApiClient(token?: string) {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return createClient({ baseURL: process.env.API_URL, headers, throwOnError: true });
}

export function generateCredentials(): Credentials {
  return { email: `user-${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse battery' };
}

async function authenticate(
  operation: typeof signIn | typeof signUp,
  credentials: Credentials,
): Promise<Account> {
  const { data } = await operation({ client: createApiClient(), body: credentials });
  return { ...credentials, token: data.token, api: createApiClient(data.token) };
}

/** Signs up a user who has no company. */
export function createAccount() {
  return authenticate(signUp, generateCredentials());
}

/** Every test shares the demo company, so a test must not change it. */
export function getDemoAccount(name: 'mika.tanaka' | 'ken.sato' | 'aya.mori' | 'shun.abe') {
  return authenticate(signIn, { email: `${name}@example.com`, password: demo.password });
}

/** Lists the mail that the server has sent to `email`, oldest first. A job sends it, so poll for it. */
export async function listMail(email: string) {
  const url = `${process.env.API_URL}/dev/mail`;
  return (await axios.get<{ subject: string; body: string }[]>(url, { params: { to: email } })).data;
}
