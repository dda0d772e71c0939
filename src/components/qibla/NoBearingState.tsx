import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SingularityKind } from '@/domain/qibla/qibla';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { DialOutline } from './DialOutline';
import { KaabaMarker } from './KaabaMarker';

/** Replaces the dial at the Kaaba, at its antipode and at the poles. */
export function NoBearingState({ kind }: { kind: SingularityKind }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState
      illustration={
        <DialOutline>
          <KaabaMarker size={72} />
        </DialOutline>
      }
      title={t(`qibla.${kind}.title`)}
      message={t(`qibla.${kind}.message`)}
    >
      <Button
        variant="secondary"
        label={t('qibla.changePlace')}
        onPress={() => router.navigate('/places')}
      />
    </EmptyState>
  );
}
