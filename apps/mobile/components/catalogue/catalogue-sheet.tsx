import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Catalogue } from '#contract';
import { serverUrl } from '@/api/server-address';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDeleteCatalogue } from '@/hooks/use-catalogues';
import { useOnline } from '@/hooks/use-online';
import { localCopy, shareFile, shareLink } from '@/utils/device/files';

interface CatalogueSheetProps {
  catalogue: Catalogue;
  onClose: () => void;
}

export function CatalogueSheet({ catalogue, onClose }: CatalogueSheetProps) {
  const { title, fileName: name, pdfUrl, shareToken } = catalogue;
  const link = serverUrl(pdfUrl);
  const online = useOnline();
  const deletion = useDeleteCatalogue(catalogue.id);
  const [deleting, setDeleting] = useState(false);
  const sharing = useMutation({
    // From the server that this app talks to: the public address may be another.
    mutationFn: async () =>
      shareFile(await localCopy({ url: `/shared/${shareToken}`, name }), name),
  });

  return (
    <Sheet visible title={title} onClose={onClose}>
      <ErrorNotice error={sharing.error ?? deletion.error} />
      {deleting ? (
        <>
          <Notice
            tone="warning"
            message="Its link stops working for everyone who has it. The pictures stay."
          />
          <Button
            kind="danger"
            label="Delete catalogue"
            icon={Trash}
            busy={deletion.isPending}
            onPress={() => deletion.mutate(undefined, { onSuccess: onClose })}
          />
          <Button kind="quiet" label="Keep it" onPress={() => setDeleting(false)} />
        </>
      ) : (
        <>
          <Text variant="small">Anyone with the link can open it, with no account.</Text>
          <Button
            label="Share PDF"
            icon={Share}
            busy={sharing.isPending}
            disabled={!online}
            onPress={() => sharing.mutate()}
          />
          <Button
            kind="secondary"
            label="Share link"
            icon={Link}
            onPress={() => shareLink(link, title)}
          />
          <ButtonRow>
            <Button kind="quiet" label="Open" disabled={!online} onPress={() => openURL(link)} />
            <Button
              kind="quiet"
              label="Delete"
              disabled={!online}
              onPress={() => setDeleting(true)}
            />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
