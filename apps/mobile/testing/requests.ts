import axios from 'axios';

export const reply = (status: number, data?: unknown) =>
  new Reply(status, data);

class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown
  ) {}
}

/**
 * Scripts the API's answers by `'METHOD /path'`: a body, a `reply(status, body)`,
 * or a function of the request that gives either, or throws for no answer.
 * Returns the requests made. The real server is met in the browser tests.
 */
export function answerRequests(answers: Record<string, unknown>) {
  const made = [];
  const script = { 'GET /health': { status: 'ok' }, ...answers };
  axios.defaults.adapter = async config => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      call,
      body,
      params: config.params,
      headers: config.headers,
    };
    made.push(request);
    const scripted =
      call in script
        ? script[call]
        : reply(404, { code: 'NOT_FOUND', message: call });
    const answer = await (typeof scripted === 'function'
      ? scripted(request)
      : scripted);
    const { status, data } =
      answer instanceof Reply ? answer : reply(200, answer);
    return { status, data, statusText: '', headers: {}, config };
  };
  return made;
}
