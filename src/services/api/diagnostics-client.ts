import type { HttpClient } from './http-client';
import type { components } from './schema';

export type Diagnostic = components['schemas']['Diagnostic'];

export interface DiagnosticsClient {
  /** Rejects on any failure. */
  sendDiagnostic: (diagnostic: Diagnostic) => Promise<void>;
}

export function createDiagnosticsClient({ sendRequest }: HttpClient): DiagnosticsClient {
  return {
    sendDiagnostic: async (diagnostic) => {
      await sendRequest({ method: 'POST', url: '/diagnostics', data: diagnostic });
    },
  };
}
