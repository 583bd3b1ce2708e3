import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useBalance } from '@/hooks/use-credits';
import { closeBuySheet, useBuySheet } from '@/store/buy-sheet';
import { creditsText } from '@/utils/format';

import { PackShop } from './pack-shop';

export function BuySheet() {
  const { open, needed } = useBuySheet();
  const balance = useBalance();

  return (
    <Sheet visible={open} title="Buy credits" onClose={closeBuySheet}>
      {needed !== null && balance !== undefined && (
        <Text>
          This needs {creditsText(needed)} and you have {balance}. Nothing was charged.
        </Text>
      )}
      <PackShop onGranted={closeBuySheet} />
    </Sheet>
  );
}
