export { RenderError as ErrorBoundary } from '@/templates/RenderError';
export { RootLayout as default } from '@/templates/RootLayout';
