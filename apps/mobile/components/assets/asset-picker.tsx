import { StyleSheet } from 'react-native';

import type { Asset } from '#contract';
import { Columns } from '@/components/ui/columns';
import { Tick } from '@/components/ui/tick';
import { Touchable } from '@/components/ui/touchable';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { radii, space } from '@/theme';
import { describeAsset } from '@/utils/assets';

import { AssetImage } from './asset-image';

interface AssetPickerProps {
  assets: readonly Asset[];
  /** In the order they were chosen. */
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
  max: number;
  numbered?: boolean;
  /** For pictures of several products. */
  productOf?: (asset: Asset) => string | undefined;
}

export function AssetPicker(props: AssetPickerProps) {
  const { assets, selectedIds, onChange, max, numbered, productOf } = props;
  const single = max === 1;
  const toggle = (id: string) => {
    if (single) return onChange([id]);
    const others = selectedIds.filter((other) => other !== id);
    onChange(others.length < selectedIds.length ? others : [...others, id]);
  };

  return (
    <Columns count={3} gap={space.sm}>
      {assets.map((asset, index) => {
        const place = selectedIds.indexOf(asset.id) + 1;
        const about = [
          productOf?.(asset),
          describeAsset(asset),
          numbered && place > 0 && `number ${place}`,
        ];
        return (
          <Touchable
            key={asset.id}
            role={single ? 'radio' : 'checkbox'}
            label={`Picture ${index + 1}: ${about.filter(Boolean).join(', ')}`}
            selected={place > 0}
            disabled={!single && place === 0 && selectedIds.length >= max}
            onPress={() => toggle(asset.id)}
          >
            <TravellingBorder active={place > 0} radius={radii.thumbnail}>
              <AssetImage asset={asset} style={styles.picture} />
              {place > 0 && <Tick number={numbered ? place : undefined} />}
            </TravellingBorder>
          </Touchable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 4 / 5 } });
