import { ApiError } from '@rare/core/contract/errors';
import { momentOf } from '@rare/core/rules/local-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { setSession, SIGNED_OUT } from '../lib/account/session';
import { setOnline } from '../lib/api/connection';
import { dropTokens, keepTokens } from '../lib/api/tokens';
import { useFeedback } from '../lib/feedback';
import { newId } from '../lib/ids';
import { setPreferences } from '../lib/preferences';
import { queryClient } from '../lib/queries/client';
import { navigator } from '../navigation/go';
import { DialogHost } from '../screens/common/overlays/DialogHost';
import { useOpenSheets } from '../screens/common/overlays/open-sheets';
import { Toast } from '../screens/common/overlays/ToastHost';

export const FABRY = {
  id: '0b6f3b4e-1c53-5a0e-9d55-0a4c1f6f2a01',
  nameKo: '파브리병',
  nameEn: 'Fabry disease',
  efoId: 'MONDO_0010526',
  newsEnabled: false,
  parentId: null,
};

let answers = [];

/** Keeps a faked reply from drifting away from what the server can send. */
function checkReply({ method, path, response }, json) {
  const issues = response === 'file' ? undefined : response.safeParse(json).error?.issues;
  if (!issues) return json;
  const listed = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  const error = new Error(`The reply to ${method} ${path} breaks the contract. ${listed}`);
  // The app takes an error from `fetch` for a lost connection, and would not show it.
  console.error(error.message);
  throw error;
}

/**
 * Answers a contract route with a value, or with a function of `{params, query, body, headers}`
 * that may throw an `ApiError`. Returns the mock, to check what was sent. Other routes get 404.
 */
export function answer(route, reply) {
  if (typeof reply !== 'function') checkReply(route, reply ?? {});
  const handler = jest.fn(typeof reply === 'function' ? reply : () => reply);
  const pattern = new RegExp(`^/api${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  answers.unshift({ route, pattern, handler });
  return handler;
}

/** The last request that an `answer` got. */
export const sentTo = (handler) => handler.mock.lastCall?.[0];

export const pageOf = (...items) => ({ items, nextCursor: null });

async function fakeServer(address, { method, body, headers }) {
  const [, path, search = ''] = /^https?:\/\/[^/]+([^?]*)\??(.*)$/.exec(address);
  const found = answers.find(({ route, pattern }) => route.method === method && pattern.test(path));
  const reply = (status, json) => ({
    status,
    ok: status < 400,
    json: async () => JSON.parse(JSON.stringify(json)),
    text: async () => JSON.stringify(json),
    arrayBuffer: async () => new ArrayBuffer(1),
  });
  try {
    if (!found) throw new ApiError(404, 'not_found', `No answer for ${method} ${path}`);
    const request = {
      params: { ...found.pattern.exec(path).groups },
      query: { ...require('node:querystring').parse(search) },
      body: typeof body === 'string' ? JSON.parse(body) : body,
      headers,
    };
    return reply(200, checkReply(found.route, (await found.handler(request)) ?? {}));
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
    version: 1,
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

/** A phone cannot draw text outside a `Text`. A browser can, so only these tests find it. */
export function strayText(node = screen.toJSON()) {
  if (!node || typeof node === 'string' || /Text|TSpan/.test(node.type)) return [];
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap((child) => (typeof child === 'string' ? [child] : strayText(child)));
}

/** Unlike the app's own it never times out, so that a slow machine cannot miss it. */
const LastingToast = () => (useOpenSheets(({ count }) => count) > 0 ? null : <Toast />);

/** Renders a screen with the app's providers. `navigated()` lists where it asked to go. */
export function show(element) {
  return render(
    <QueryClientProvider client={queryClient}>
      {element}
      <LastingToast />
      <DialogHost />
    </QueryClientProvider>,
  );
}

/** What a member can reach: the topmost sheet, or else the screen. */
function front() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

/** Presses a control once it is ready, since a busy or disabled one would ignore the tap. */
export async function press(name, role = 'button') {
  const ready = { name, busy: false, disabled: false };
  const control = await waitFor(() => front().getByRole(role, ready));
  expect(strayText()).toEqual([]);
  await act(async () => void fireEvent.press(control));
  expect(strayText()).toEqual([]);
}

export async function type(label, text) {
  const isInput = (element) => element.type === 'TextInput';
  const input = await waitFor(() => {
    const inputs = front().getAllByLabelText(label).filter(isInput);
    expect(inputs).toHaveLength(1);
    return inputs[0];
  });
  await act(async () => fireEvent.changeText(input, text));
}

/** Sets a date or time field through the platform's own picker. */
export async function pickWhen(label, value) {
  if (value === '') {
    // Only a browser's input can be emptied.
    const input = screen.UNSAFE_root.find(({ props }) => props.mode && props.label === label);
    return act(async () => input.props.onChange(''));
  }
  const moment = value.includes(':') ? momentOf('2027-01-15', value) : momentOf(value, '12:00');
  await press(new RegExp(`^${label}, `));
  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, moment));
  if (isIos) await press('Done');
}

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
