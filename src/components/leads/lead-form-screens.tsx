import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveLead } from '@/api/leads/hooks';
import type { LeadPayload } from '@/api/leads/outbox-resources';
import { useShowToast } from '@/ui/feedback/toast';
import { navigateBack } from '@/ui/layout/navigation-header';

import { LeadForm } from './lead-form';
import { LeadGate } from './lead-gate';

export function NewLeadScreen(): ReactElement {
  const { t } = useTranslation();
  const { search } = useLocalSearchParams<{ search?: string }>();
  const saveLead = useSaveLead();
  const showToast = useShowToast();

  async function createLead(payload: LeadPayload): Promise<void> {
    router.replace(`/leads/${await saveLead(payload)}`);
    showToast({ message: t('leads.saved') });
  }

  return (
    <LeadForm
      title={t('leads.new')}
      submitLabel={t('common.save')}
      search={search}
      onSubmit={createLead}
    />
  );
}

export function EditLeadScreen(): ReactElement {
  const { t } = useTranslation();
  const saveLead = useSaveLead();
  const showToast = useShowToast();

  async function updateLead(payload: LeadPayload, id: string): Promise<void> {
    await saveLead(payload, id);
    navigateBack();
    showToast({ message: t('leads.saved') });
  }

  return (
    <LeadGate>
      {(lead) => (
        <LeadForm
          title={t('leads.edit')}
          submitLabel={t('common.save')}
          lead={lead}
          onSubmit={(payload) => updateLead(payload, lead.id)}
        />
      )}
    </LeadGate>
  );
}
