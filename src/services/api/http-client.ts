import type { AxiosRequestConfig } from 'axios';
import { create } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

type HttpRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>;

export interface HttpClient {
  /** Resolves to the body of a 2xx response, which the caller must validate. */
  sendRequest: <Body>(request: HttpRequest) => Promise<Body>;
}

/** Without `apiUrl` every request rejects, as it does offline. */
export function createHttpClient(apiUrl: string | undefined): HttpClient {
  const axiosInstance = create({
    baseURL: apiUrl,
    // React Native stores and sends cookies by default.
    withCredentials: false,
    // iOS otherwise fills this header with the phone's language and region.
    headers: { 'Accept-Language': '*' },
  });

  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    if (!apiUrl) throw new Error('apiUrl is empty; set EXPO_PUBLIC_API_URL');

    // The native timeout of iOS restarts with every byte received, so it bounds no request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axiosInstance.request<Body>({ ...request, signal: controller.signal });
      return response.data;
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest };
}
