import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen. A screen opened by a link returns to Today. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
