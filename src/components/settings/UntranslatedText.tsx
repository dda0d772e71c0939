import { useDirection } from '@/hooks/useLanguage';

import { AppText } from '../AppText';

/** Credits and licences stay in English, so they are aligned left in every layout. */
export function UntranslatedText({ children }: { children: string }) {
  const align = useDirection() === 'rtl' ? 'end' : 'start';
  return (
    <AppText
      variant="subhead"
      color="textSecondary"
      align={align}
      accessibilityLanguage="en"
      style={{ writingDirection: 'ltr' }}
    >
      {children}
    </AppText>
  );
}
