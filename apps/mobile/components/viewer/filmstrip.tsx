import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Asset } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { Touchable } from '@/components/ui/touchable';
import { useSize } from '@/hooks/use-size';
import { colours, space } from '@/theme';
import { describeAsset } from '@/utils/assets';

interface FilmstripProps {
  assets: Asset[];
  index: number;
  onChoose: (asset: Asset) => void;
  onEndReached: () => void;
}

const FRAME = 56;

export function Filmstrip({ assets, index, onChoose, onEndReached }: FilmstripProps) {
  const list = useRef<FlatList<Asset>>(null);
  // The strip cannot centre a frame until it knows its own width.
  const [size, onLayout] = useSize();
  useEffect(() => {
    if (size && index >= 0)
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [index, size]);

  return (
    <FlatList
      ref={list}
      horizontal
      onLayout={onLayout}
      data={assets}
      extraData={index}
      getItemLayout={(_, at) => ({ index: at, length: FRAME, offset: space.lg + FRAME * at })}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.frames}
      renderItem={({ item, index: at }) => (
        <Touchable
          role="radio"
          label={`${at + 1} of ${assets.length}: ${describeAsset(item)}`}
          selected={at === index}
          onPress={() => onChoose(item)}
          style={[styles.frame, at === index && styles.current]}
        >
          <AssetImage asset={item} style={styles.picture} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  frames: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  frame: {
    width: FRAME,
    height: FRAME,
    padding: 2,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colours.accent },
  picture: { flex: 1, borderRadius: 8, backgroundColor: colours.raised },
});
