import { z } from 'zod';

import { useStoredDraft } from '@/api/drafts';
import { addRecentTechnician } from '@/core/staff/status-form';

const namesSchema = z.array(z.string());

type RecentTechnicians = {
  /** Most recently used first. */
  technicianNames: string[];
  rememberTechnician: (name: string) => void;
};

/** The technicians that this account has named on this phone since it signed in. */
export function useRecentTechnicians(): RecentTechnicians {
  const { draft, saveDraft } = useStoredDraft('recent-technicians', namesSchema);
  const technicianNames = draft ?? [];

  return {
    technicianNames,
    rememberTechnician: (name) => saveDraft(addRecentTechnician(technicianNames, name)),
  };
}
