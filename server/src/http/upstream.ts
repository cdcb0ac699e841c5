import { Problem } from './problem.ts';

const UPSTREAM_TIMEOUT_MS = 10_000;

function createUpstreamProblem(url: string, outcome: string): Problem {
  return new Problem(
    503,
    'upstream_unavailable',
    `The request to ${new URL(url).host} ${outcome}.`,
  );
}

/**
 * Calls Apple or Google. A timeout, a network error or a failure status outside
 * `expectedFailureStatuses` becomes a 503 problem, which the client may retry.
 */
export async function fetchUpstream(
  url: string,
  options: RequestInit,
  expectedFailureStatuses: number[] = [],
): Promise<Response> {
  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal }).catch(() => {
    throw createUpstreamProblem(url, 'got no response');
  });
  if (response.ok || expectedFailureStatuses.includes(response.status)) return response;
  throw createUpstreamProblem(url, `got status ${response.status}`);
}
