const MIN_LEAD_COUNT = 3;
const REQUEST_PRIORITY_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

type FeaturedLead = {
  is_awaiting_contact: boolean;
  updated_at: string;
};

/**
 * Returns every lead that awaits contact and was assigned or edited in the last 14 days, followed
 * by enough of the other `leads` to make three.
 */
export function selectFeaturedLeads<Lead extends FeaturedLead>(leads: Lead[], now: Date): Lead[] {
  const requests = leads.filter(
    (lead) =>
      lead.is_awaiting_contact &&
      now.getTime() - Date.parse(lead.updated_at) < REQUEST_PRIORITY_PERIOD_MS,
  );
  const otherLeads = leads.filter((lead) => !requests.includes(lead));

  return [...requests, ...otherLeads].slice(0, Math.max(requests.length, MIN_LEAD_COUNT));
}
