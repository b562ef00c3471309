import axios from 'axios';
import {Agent} from 'node:http';

import seededAccounts from '../../dev/accounts.json';
import {API_URL} from './environment';

// A reused connection fails when the server closes it as idle at the same moment.
axios.defaults.httpAgent = new Agent({keepAlive: false});

const anonymousClient = axios.create({baseURL: API_URL});

export async function requestTokens({email, password}) {
  return (await anonymousClient.post('/auth/login', {email, password})).data;
}

/** Returns an axios client that is signed in as `account`. */
export async function createApiClient(account) {
  const {accessToken} = await requestTokens(account);
  return axios.create({baseURL: API_URL, headers: {Authorization: `Bearer ${accessToken}`}});
}

/** Creates an empty fund whose members no other test uses. */
export async function createFund() {
  const {id, slug, accounts} = (await anonymousClient.post('/dev/funds')).data;
  const [manager, director, admin, colleague] = accounts;
  return {id, slug, manager, director, admin, colleague};
}

/** Creates a new application from `facts` and returns `{id, founder}`; `scoreTotal` is optional. */
export async function createApplication(fund, {scoreTotal, ...facts}) {
  const assessment = scoreTotal === undefined ? null : {scoreTotal};
  return (await anonymousClient.post('/dev/applications', {fundId: fund.id, facts, assessment}))
    .data;
}

/** The first login with `role` in a seeded database. */
export function getSeededAccount(role) {
  return seededAccounts.find(account => account.role === role);
}
