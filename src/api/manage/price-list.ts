import type { LocalFile } from '@/api/device/local-file';
import { fetchFile } from '@/api/media/download';
import { postFile } from '@/api/media/upload';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';
import { getWarsawDate } from '@/core/calendar';

import { useStaffWrite } from './staff-data';

type Schemas = components['schemas'];

export type PriceListFormat = Schemas['PriceListFormat'];
export type PriceListReport = Schemas['PriceListReport'];
export type PriceListChange = Schemas['PriceListChange'];
export type PriceListIssue = Schemas['PriceListIssue'];

export const MAX_PRICE_LIST_MEGABYTES = 5;

const MIME_TYPES: Record<PriceListFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Android reports a CSV file under any of these types.
export const PRICE_LIST_MIME_TYPES = [
  ...Object.values(MIME_TYPES),
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

type PriceListActions = {
  sharePriceList(format: PriceListFormat): Promise<void>;
  previewPriceList(file: LocalFile): Promise<PriceListReport>;
  importPriceList(file: LocalFile): Promise<PriceListReport>;
};

export function usePriceListActions(): PriceListActions {
  const account = useAccount();
  const write = useStaffWrite();

  async function sharePriceList(format: PriceListFormat): Promise<void> {
    const response = await fetchFile(account, `/staff/price-list?format=${format}`);
    const content = new Uint8Array(await response.arrayBuffer());
    const name = `promyk-cennik-${getWarsawDate(new Date())}.${format}`;

    await account.services.shareSheet.shareFile(
      await account.fileStore.writeFile(name, MIME_TYPES[format], content),
    );
  }

  return {
    sharePriceList,
    previewPriceList: (file) =>
      postFile(account, '/staff/price-list/preview', { file, fields: {} }),
    importPriceList: (file) =>
      write(() => postFile(account, '/staff/price-list/import', { file, fields: {} })),
  };
}
