import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export interface Palette {
  wall: string;
  niche: string;
  floor: string;
  plinth: string;
  shade: string;
}

const BOTTLE = 'M90 92h20v6c0 7 17 7 17 23v66q0 9-9 9H82q-9 0-9-9v-66c0-16 17-16 17-23z';
const LEAF = 'M0 0C10-11 32-11 46 0 32 11 10 11 0 0z';
const leaves = [
  [-4, 20, -18],
  [2, 26, 48],
  [22, 40, -8],
  [26, 46, 62],
  [48, 58, 22],
];

/** One amber bottle on a plinth, in a set of the given colours. Its frame is 4:5. */
export function StillLife({ wall, niche, floor, plinth, shade }: Palette) {
  const id = useId();
  const paint = (name: string) => `url(#${id}${name})`;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 250" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={`${id}glass`}>
          <Stop offset="0" stopColor="#7a3608" />
          <Stop offset="0.22" stopColor="#d9821f" />
          <Stop offset="0.6" stopColor="#8f420b" />
          <Stop offset="1" stopColor="#431b04" />
        </LinearGradient>
        <LinearGradient id={`${id}round`}>
          <Stop offset="0.25" stopColor={shade} stopOpacity={0} />
          <Stop offset="1" stopColor={shade} stopOpacity={0.45} />
        </LinearGradient>
        <LinearGradient id={`${id}cast`}>
          <Stop offset="0" stopColor={shade} stopOpacity={0.6} />
          <Stop offset="1" stopColor={shade} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>

      <Rect width={200} height={250} fill={wall} />
      <Path d="M40 204V96a60 60 0 0 1 120 0v108z" fill={niche} />
      <Path d="M40 204V96a60 60 0 0 1 70-59 60 60 0 0 0-58 61v106z" fill={shade} opacity={0.2} />
      <G fill={shade} opacity={0.16}>
        {leaves.map(([x, y, turn]) => (
          <Path key={turn} d={LEAF} transform={`translate(${x} ${y}) rotate(${turn})`} />
        ))}
      </G>
      <Rect y={204} width={200} height={46} fill={floor} />
      <Rect width={200} height={250} fill={paint('round')} opacity={0.4} />

      <Path d="M100 237l100-9v-17l-60 2z" fill={paint('cast')} />
      <Path d="M44 194v32a56 11 0 0 0 112 0v-32z" fill={plinth} />
      <Path d="M44 194v32a56 11 0 0 0 112 0v-32z" fill={paint('round')} />
      <Ellipse cx={100} cy={194} rx={56} ry={11} fill="#fffaf2" />
      <Path d="M78 197q40 3 77-1-1-6-14-9l-50 2z" fill={paint('cast')} />

      <Path d={BOTTLE} fill={paint('glass')} />
      <Rect x={94} y={52} width={12} height={26} rx={6} fill="#1c1b1f" />
      <Rect x={87} y={74} width={26} height={19} rx={2.5} fill="#2b292e" />
      <Rect x={91} y={76} width={3} height={15} rx={1.5} fill="#ffffff" opacity={0.25} />
      <Path d="M73 134q27 4 54 0v44q-27 4-54 0z" fill="#faf3e6" />
      <Path d="M73 134q27 4 54 0v44q-27 4-54 0z" fill={paint('round')} />
      <G fill="none" stroke="#3d2a1c" strokeLinecap="round">
        <Path d="M100 153c-6-3-5-9 0-12 5 3 6 9 0 12z" strokeWidth={1.1} />
        <Path d="M87 161h26" strokeWidth={2.4} />
        <Path d="M91 168h18" strokeWidth={1} />
      </G>
      <Path
        d="M80 128v-6q0-8 7-12"
        fill="none"
        stroke="#ffffff"
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
