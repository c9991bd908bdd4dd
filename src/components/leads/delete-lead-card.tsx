import type { ReactElement } from 'react';

import { useDeleteLead } from '@/api/leads/hooks';
import { DeleteRow } from '@/components/shared/delete-row';
import { Card } from '@/ui/primitives/card';

export function DeleteLeadCard({ leadId }: { leadId: string }): ReactElement {
  const deleteLead = useDeleteLead();

  return (
    <Card>
      <DeleteRow collection="leads" onDelete={() => deleteLead(leadId)} />
    </Card>
  );
}
