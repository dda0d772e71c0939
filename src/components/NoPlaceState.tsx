import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { AddGpsPlaceButton } from './places/AddGpsPlaceButton';

interface NoPlaceStateProps {
  /** The screen's instrument in grey outline. */
  illustration: ReactElement;
  /** Says why the screen needs a place. */
  message: string;
}

export function NoPlaceState({ illustration, message }: NoPlaceStateProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState illustration={illustration} title={t('places.add')} message={message}>
      <AddGpsPlaceButton variant="primary" />
      <Button
        variant="secondary"
        label={t('places.chooseCity')}
        onPress={() => router.navigate({ pathname: '/places/new', params: { focus: 'search' } })}
      />
    </EmptyState>
  );
}
