import Svg, { Ellipse, Path } from 'react-native-svg';

import { colours } from '@/theme';

/** The app's emblem, as on its icon: a bottle in a viewfinder. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M10 32V21q0-11 11-11h11M68 10h11q11 0 11 11v11M90 68v11q0 11-11 11H68M32 90H21q-11 0-11-11V68"
        fill="none"
        stroke={colours.accent}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Ellipse cx={50} cy={76} rx={23} ry={4} fill={colours.selection} opacity={0.55} />
      <Path
        d="M45 23h10q2 0 2 2v8H43v-8q0-2 2-2zM44 36h12v2c0 4 9 4 9 12v20q0 6-6 6H41q-6 0-6-6V50c0-8 9-8 9-12z"
        fill={colours.title}
      />
    </Svg>
  );
}
