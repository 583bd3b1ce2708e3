import { useMutation } from '@tanstack/react-query';

import { SaveDeniedNotice } from '@/components/assets/save-denied-notice';
import { ErrorNotice } from '@/components/ui/notice';
import { showToast } from '@/store/toast';
import { localCopy, saveToDevice, shareFile } from '@/utils/device/files';
import type { RemoteFile } from '@/utils/device/local-file';

const senders = { save: saveToDevice, share: shareFile };

/** The props of a Save and a Share button for a file on the server, and what to say if they fail. */
export function useFileExport(file: RemoteFile | undefined) {
  const sending = useMutation({
    mutationFn: async (way: keyof typeof senders) =>
      file && senders[way](await localCopy(file), file.name),
    onSuccess: (outcome) => {
      if (outcome === 'saved' || outcome === 'downloaded') showToast('Saved');
    },
  });
  const button = (way: keyof typeof senders) => ({
    onPress: () => sending.mutate(way),
    busy: sending.isPending && sending.variables === way,
  });

  const notice =
    sending.data === 'denied' ? (
      <SaveDeniedNotice {...button('share')} />
    ) : (
      <ErrorNotice error={sending.error} />
    );
  return { save: button('save'), share: button('share'), notice };
}
