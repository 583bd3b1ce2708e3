import { useEffect, useRef, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { adCardLimits } from '#contract';
import { Field } from '@/components/ui/field';
import { useRoom } from '@/hooks/use-room';

import { adTexts, type AdDesign } from './ad-design';

type AdText = (typeof adTexts)[number];

const fields = {
  headline: { label: 'Headline' },
  badge: { label: 'Badge', placeholder: 'e.g. -30%' },
  cta: { label: 'Call to action', placeholder: 'e.g. Shop now' },
};

interface AdWordsProps {
  design: AdDesign;
  errors: Partial<Record<keyof AdDesign, string>>;
  /** The list that the fields are in. */
  scroller: RefObject<ScrollView | null>;
  onChange: (design: AdDesign) => void;
}

export function AdWords({ design, errors, scroller, onChange }: AdWordsProps) {
  const tops = useRef<Partial<Record<AdText, number>>>({});
  const focused = useRef<AdText>(undefined);
  const { height } = useRoom();

  // The list scrolls for the keyboard before the canvas has shrunk, which can leave the field under the tabs.
  useEffect(() => {
    if (focused.current)
      scroller.current?.scrollTo({ y: tops.current[focused.current], animated: false });
  }, [height, scroller]);

  return adTexts.map((name) => (
    <View
      key={name}
      testID={`ad-${name}`}
      onLayout={({ nativeEvent }) => (tops.current[name] = nativeEvent.layout.y)}
    >
      <Field
        {...fields[name]}
        value={design[name]}
        limit={adCardLimits[name]}
        error={errors[name]}
        onChangeText={(text) => onChange({ ...design, [name]: text })}
        onFocus={() => (focused.current = name)}
        onBlur={() => (focused.current = undefined)}
      />
    </View>
  ));
}
