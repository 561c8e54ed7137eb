import type { IncomingHttpHeaders, ServerResponse } from 'node:http';

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
  /** Closes the connection after half of the body. */
  isTruncated?: boolean;
}

/** Ends the handling of a request with `reply`. */
export class ReplyError extends Error {
  constructor(readonly reply: Reply) {
    super(`HTTP ${reply.status}`);
  }
}

export function createJsonReply(body: unknown, status = 200): Reply {
  const headers = { 'Content-Type': 'application/json; charset=UTF-8' };
  return { status, headers, body: JSON.stringify(body) };
}

export function createHtmlReply(body: string, status = 200): Reply {
  return { status, headers: { 'Content-Type': 'text/html; charset=UTF-8' }, body };
}

export function createPreflightReply({ headers }: HttpRequest): Reply {
  return {
    status: 200,
    headers: {
      'Access-Control-Allow-Methods': 'GET,POST',
      'Access-Control-Allow-Headers': headers['access-control-request-headers'] ?? '',
      'Access-Control-Max-Age': '3600',
    },
  };
}

export function sendReply(response: ServerResponse, reply: Reply): void {
  const body = Buffer.from(reply.body ?? '');
  response.writeHead(reply.status, { 'Content-Length': body.length, ...reply.headers });
  if (reply.isTruncated) {
    response.write(body.subarray(0, Math.floor(body.length / 2)), () => response.destroy());
  } else {
    response.end(body);
  }
}

export function isLoopbackUrl(url: string): boolean {
  return URL.canParse(url) && ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}
