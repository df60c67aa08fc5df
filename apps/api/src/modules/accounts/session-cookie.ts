import { SESSION_HEADER, type Tokens } from '@rare/core/contract/auth';
import { parse } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { networkOf } from '../../services/rate-limit';
import type { Origin } from './auth.service';
import { SESSION_IDLE_MS } from './sessions.service';

const COOKIE = 'session';

interface Exchange {
  req: Request;
  res: Response;
}

// Another site cannot set this header, so it also stops cross-site use of the cookie.
const usesCookie = (req: Request): boolean => req.get(SESSION_HEADER) === 'cookie';

function cookieOptions(req: Request): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: req.secure, path: '/api/auth' };
}

/** Gives a browser its refresh token as a cookie that scripts cannot read; others get it as is. */
export function handOver<Reply extends Tokens>({ req, res }: Exchange, reply: Reply): Reply {
  if (!usesCookie(req)) return reply;
  res.cookie(COOKIE, reply.refreshToken, { ...cookieOptions(req), maxAge: SESSION_IDLE_MS });
  return { ...reply, refreshToken: undefined };
}

export function cookieToken(req: Request): string | undefined {
  return usesCookie(req) ? parse(req.headers.cookie ?? '')[COOKIE] : undefined;
}

export function dropCookie({ req, res }: Exchange): void {
  res.clearCookie(COOKIE, cookieOptions(req));
}

const SYSTEMS = ['iPhone', 'iPad', 'iOS', 'Android', 'Windows', 'Mac', 'Linux'];

/** The device is kept as its system's name only, for the list of signed-in devices. */
export function originOf(req: Request): Origin {
  const agent = req.get('User-Agent') ?? '';
  return { address: networkOf(req.ip), device: SYSTEMS.find((name) => agent.includes(name)) ?? '' };
}
