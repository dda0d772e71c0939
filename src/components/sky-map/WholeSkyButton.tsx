import { useTranslation } from 'react-i18next';

import { RoundButton } from '../RoundButton';

export function WholeSkyButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon="arrow-collapse-all"
      size={48}
      label={t('skyMap.wholeSky')}
      onPress={onPress}
    />
  );
}
