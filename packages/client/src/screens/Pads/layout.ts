/** How the pad screen shares out its room. Nothing on it scrolls. */
import type { Size } from '../../components';
import { type Columns, gridColumns } from '../../components/PadGrid/geometry';
import { TARGET } from '../../theme';

export interface PadsLayout {
  columns: Columns;
  /** On its side, the controls stand in a panel this wide, beside the pads. */
  panelWidth: number | null;
  faderHeight: number;
  areFadersStacked: boolean;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.round(Math.min(most, Math.max(least, value)));

export function padsLayout(size: Size): PadsLayout {
  const columns = gridColumns(size);
  const isOnItsSide = columns === 4;
  return {
    columns,
    panelWidth: isOnItsSide ? clamp(size.width * 0.4, 272, 380) : null,
    faderHeight: clamp(size.height * (isOnItsSide ? 0.135 : 0.066), TARGET, 88),
    areFadersStacked: isOnItsSide && size.height >= 520
  };
}
