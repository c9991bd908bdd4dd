import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/feedback/banner';
import { Button } from '@/ui/primitives/button';

type AddRoomButtonProps = { isAtLimit: boolean; limitMessage: string; onAdd: () => void };

/** Adds a room or, at the limit, explains why it cannot. */
export function AddRoomButton({
  isAtLimit,
  limitMessage,
  onAdd,
}: AddRoomButtonProps): ReactElement {
  const { t } = useTranslation();
  const [wasRefused, setWasRefused] = useState(false);

  function addRoom(): void {
    setWasRefused(isAtLimit);
    if (!isAtLimit) onAdd();
  }

  if (wasRefused && isAtLimit) return <Banner message={limitMessage} />;
  return <Button label={t('wizard.rooms.add')} icon="plus" variant="secondary" onPress={addRoom} />;
}
