import { useCatalog } from '@/api/catalog';
import { useProfile } from '@/api/profile/hooks';
import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { useServices } from '@/api/services';
import { useRunAction } from '@/components/shared/use-run-action';
import { useLocalizer } from '@/ui/i18n/localizer';
import { fontAssets } from '@/ui/theme/fonts';
import { fontFamilies } from '@/ui/theme/tokens';

import { buildOfferFileName, type Offer } from './offer';
import { buildOfferHtml } from './offer-html';
import { PAGE_MARGIN_POINTS } from './offer-styles';
import { buildOfferText } from './offer-text';

const OFFER_FONT_ASSETS = Object.entries(fontAssets).filter(
  ([family]) => family !== fontFamilies.semiBold,
);

export type OfferSharing = { sharePdf: () => Promise<void>; shareSummary: () => Promise<void> };

function useOffer({ snapshot, lead_name: leadName, lead_city: leadCity }: OpenQuote): Offer {
  const profile = useProfile();
  const { data: catalog } = useCatalog();
  const name = profile.role === 'customer' ? profile.full_name : leadName;

  return {
    snapshot,
    recipient: name ? { name, city: leadCity } : null,
    salesperson: profile.role === 'sales' ? profile : null,
    company: catalog?.company ?? null,
  };
}

/** Both ways of sharing work offline. They call `onShared`, or report a failure in a toast. */
export function useShareOffer(quote: OpenQuote, onShared?: () => void): OfferSharing {
  const localizer = useLocalizer();
  const { pdfExporter, shareSheet } = useServices();
  const { saveQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();
  const offer = useOffer(quote);

  // A price that a lead has been given must not be lost with an unsaved quote.
  async function saveQuoteForLead(): Promise<void> {
    if (quote.lead_id && !quote.saved) await saveQuote();
  }

  async function sharePdf(): Promise<void> {
    await saveQuoteForLead();

    const fonts = await Promise.all(
      OFFER_FONT_ASSETS.map(async ([family, asset]) => ({
        family,
        base64: await pdfExporter.readAssetBase64(asset),
      })),
    );
    const file = await pdfExporter.exportPdf({
      html: buildOfferHtml(offer, localizer, fonts),
      name: buildOfferFileName(offer, localizer),
      marginPoints: PAGE_MARGIN_POINTS,
    });

    await shareSheet.shareFile(file);
    onShared?.();
  }

  async function shareSummary(): Promise<void> {
    await saveQuoteForLead();
    await shareSheet.shareText(buildOfferText(offer, localizer));
    onShared?.();
  }

  return { sharePdf: () => runAction(sharePdf), shareSummary: () => runAction(shareSummary) };
}
