import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomText } from '@/components/quotes/texts/rooms';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ValueRow } from '@/ui/primitives/value-row';

export function RoomsSection({ rooms }: { rooms: RoomText[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('result.rooms.title')}>
      <ListCard>
        {rooms.map((room, index) => (
          <ValueRow key={index} {...room} />
        ))}
      </ListCard>
    </Section>
  );
}
