import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { InlineNotice } from '../InlineNotice';

export function CalibrationNotice() {
  const { t } = useTranslation();
  return (
    <InlineNotice
      icon={<Icon name="infinity" size={36} color="warning" />}
      title={t('qibla.calibration.title')}
      message={t('qibla.calibration.message')}
    />
  );
}
