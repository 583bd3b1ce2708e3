import { colours } from '@/theme';

import type { TrackProps } from './track';

/** The phone slider's web version has no keyboard control and takes the page's scrolling. */
export function Track({ label, valueText, onChange, ...range }: TrackProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 44, margin: 0, accentColor: colours.selection }}
    />
  );
}
