import type { ReactElement } from 'react';

import { useCatalog } from '@/api/catalog';
import { useCallPhone } from '@/components/shared/use-call-phone';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

/** The number comes from the stored catalog, so it is there offline too. */
export function EmergencyBanner(): ReactElement | null {
  const { t, formatPhone } = useLocalizer();
  const phone = useCatalog().data?.company?.emergency_phone;
  const callPhone = useCallPhone();

  if (!phone) return null;

  return (
    <Banner
      tone="info"
      icon="phone-alert-outline"
      title={t('service.emergency.title')}
      message={t('service.emergency.message', { phone: formatPhone(phone) })}
      action={{ label: t('service.emergency.call'), onPress: () => callPhone(phone) }}
    />
  );
}
