export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Null leaves the request hanging. */
export type Responder = (
  method: string,
  url: URL,
) => Reply | null | Promise<Reply>;

export function reply(status: number, type: string, body: string): Reply {
  return {
    status,
    headers: {'content-type': type, 'cache-control': 'no-store'},
    body,
  };
}

export function textReply(status: number, text: string): Reply {
  return reply(status, 'text/plain; charset=utf-8', `${text}\n`);
}
