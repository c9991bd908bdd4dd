import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/api/device/local-file';
import { useServices } from '@/api/services';
import { BYTES_PER_MEGABYTE } from '@/core/units';
import { useShowToast } from '@/ui/feedback/toast';

type PickDocument = (mimeTypes: string[], maxMegabytes: number) => Promise<LocalFile | null>;

/** Resolves to null if the picker is closed, or after reporting that the file is too large. */
export function usePickDocument(): PickDocument {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const showToast = useShowToast();

  return async (mimeTypes, maxMegabytes) => {
    const file = await documentPicker.pickDocument(mimeTypes);

    if (file && file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
      showToast({ kind: 'error', message: t('manage.file.tooLarge', { max: maxMegabytes }) });
      return null;
    }

    return file;
  };
}
