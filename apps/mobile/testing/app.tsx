import { ApiError } from '@rare/core/contract/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { setSession, SIGNED_OUT } from '../lib/account/session';
import { setOnline } from '../lib/api/connection';
import { dropTokens, keepTokens } from '../lib/api/tokens';
import { useFeedback } from '../lib/feedback';
import { newId } from '../lib/ids';
import { setPreferences } from '../lib/preferences';
import { queryClient } from '../lib/queries/client';
import { navigator } from '../navigation/go';
import { DialogHost } from '../screens/common/DialogHost';
import { ToastHost } from '../screens/common/ToastHost';

export const FABRY = {
  id: '0b6f3b4e-1c53-5a0e-9d55-0a4c1f6f2a01',
  nameKo: '파브리병',
  nameEn: 'Fabry disease',
  efoId: 'MONDO_0010526',
  newsEnabled: false,
  parentId: null,
};

let answers = [];

/**
 * Answers a contract route with a value, or with a function of `{params, query, body, headers}`
 * that may throw an `ApiError`. Returns the mock, to check what was sent. Other routes get 404.
 */
export function answer(route, reply) {
  const handler = jest.fn(typeof reply === 'function' ? reply : () => reply);
  const pattern = new RegExp(`^/api${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  answers.unshift({ route, pattern, handler });
  return handler;
}

export const pageOf = (...items) => ({ items, nextCursor: null });

async function fakeServer(address, { method, body, headers }) {
  const [, path, search = ''] = /^https?:\/\/[^/]+([^?]*)\??(.*)$/.exec(address);
  const found = answers.find(({ route, pattern }) => route.method === method && pattern.test(path));
  const reply = (status, json) => ({
    status,
    ok: status < 400,
    json: async () => JSON.parse(JSON.stringify(json)),
  });
  try {
    if (!found) throw new ApiError(404, 'not_found', `No answer for ${method} ${path}`);
    const request = {
      params: { ...found.pattern.exec(path).groups },
      query: { ...require('node:querystring').parse(search) },
      body: typeof body === 'string' ? JSON.parse(body) : body,
      headers,
    };
    return reply(200, (await found.handler(request)) ?? {});
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 0) throw error;
    return reply(error.status, { error: { ...error, message: error.message } });
  }
}

export function profileOf(overrides = {}) {
  return {
    id: newId(),
    email: 'member@test.example',
    phone: null,
    nickname: 'bluehour',
    consentAt: '2027-01-01T00:00:00.000Z',
    role: 'member',
    locale: 'en',
    diseaseIds: [FABRY.id],
    diseases: [FABRY],
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Puts a new account on the phone, with no records yet. */
export async function signIn(overrides = {}) {
  const profile = profileOf(overrides);
  await keepTokens(profile.id, { accessToken: 'access', refreshToken: 'refresh' });
  setSession({ profile, expired: false });
  return profile;
}

/** Renders a screen with the app's providers. `navigated()` lists where it asked to go. */
export function show(element) {
  return render(
    <QueryClientProvider client={queryClient}>
      {element}
      <ToastHost />
      <DialogHost />
    </QueryClientProvider>,
  );
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const navigated = () => navigator.dispatch.mock.calls.map(([action]) => action.payload);

beforeEach(() => {
  answers = [];
  global.fetch = jest.fn(fakeServer);
  jest.spyOn(navigator, 'dispatch').mockReset().mockImplementation();
  jest.spyOn(navigator, 'goBack').mockReset().mockImplementation();
  jest.spyOn(navigator, 'canGoBack').mockReturnValue(true);
});

afterEach(async () => {
  cleanup();
  await dropTokens();
  setSession(SIGNED_OUT);
  queryClient.clear();
  setOnline(true);
  setPreferences({ language: 'en' });
  useFeedback.setState({ toast: undefined, question: undefined });
});
