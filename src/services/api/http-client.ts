import type { AxiosInstance } from 'axios';
import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string | undefined): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
