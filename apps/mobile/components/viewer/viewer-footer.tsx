import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Asset } from '#contract';
import { Footer } from '@/components/layout/footer';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteAsset } from '@/hooks/use-assets';
import { useFileExport } from '@/hooks/use-file-export';
import { useOnline } from '@/hooks/use-online';
import { useRoom } from '@/hooks/use-room';
import { showToast } from '@/store/toast';
import { radii, space } from '@/theme';
import { assetKindNames, pictureKey } from '@/utils/assets';
import { goBack } from '@/utils/navigation';

export function ViewerFooter({ asset }: { asset: Asset }) {
  const cacheKey = asset.kind === 'video' ? undefined : pictureKey(asset.id, 'full');
  const file = useFileExport({ url: asset.mediaUrl, name: asset.fileName, cacheKey });
  const online = useOnline();
  const { narrow } = useRoom();
  const [confirming, setConfirming] = useState(false);
  const remove = useDeleteAsset(asset, () => {
    setConfirming(false);
    goBack();
    showToast('Deleted');
  });
  const noun = assetKindNames[asset.kind].toLowerCase();

  return (
    <Footer>
      {file.notice}
      <View style={styles.row}>
        {/* The source photo goes only with its project. */}
        {asset.kind !== 'source' && (
          <IconButton
            icon={Trash}
            label={`Delete ${noun}`}
            disabled={!online}
            onPress={() => setConfirming(true)}
          />
        )}
        <Button
          kind="secondary"
          icon={narrow ? undefined : Share2}
          label="Share"
          {...file.share}
          style={styles.wide}
        />
        <Button icon={Download} label="Save" {...file.save} style={styles.wide} />
      </View>
      <Dialog
        visible={confirming}
        tone="error"
        icon={Trash}
        title={`Delete this ${noun}?`}
        message="It is erased for good, and a catalogue that shows it stops working."
        confirm={{ label: 'Delete', busy: remove.isPending, onPress: remove.mutate }}
        error={remove.error}
        onClose={() => setConfirming(false)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  wide: { flexGrow: 1, minHeight: 52, borderRadius: radii.pill },
});
