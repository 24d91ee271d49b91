/** The time limit of one whole call to the SMTP, SMS or push gateway. */
export const GATEWAY_TIMEOUT_MS = 5000;

/** Returns the body of a 2xx response. An error never quotes the URL or the response body. */
export async function requestGateway(
  gatewayName: string,
  url: string,
  timeoutMs: number,
  init?: RequestInit,
): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...init, redirect: 'manual', signal });
  const body = await response.text();
  if (!response.ok) throw new Error(`The ${gatewayName} gateway answered HTTP ${response.status}`);
  return body;
}
