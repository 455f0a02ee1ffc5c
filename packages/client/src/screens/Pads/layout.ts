/** How the pad screen shares out its room. Nothing on it scrolls. */
import type { Size } from '../../components';
import { type Columns, gridColumns } from '../../components/PadGrid/geometry';
import { TARGET } from '../../theme';

export interface PadsLayout {
  columns: Columns;
  /** On a phone on its side, the controls stand beside the pads, this wide. */
  panelWidth: number | null;
  /** The least; in a panel the faders fill what is left. */
  faderHeight: number;
  areFadersStacked: boolean;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.round(Math.min(most, Math.max(least, value)));

export function padsLayout(size: Size): PadsLayout {
  const columns = gridColumns(size);
  const hasPanel = columns === 4 && size.height < 600;
  return {
    columns,
    panelWidth: hasPanel ? clamp(size.width * 0.4, 280, 380) : null,
    faderHeight: hasPanel ? TARGET : clamp(size.height * 0.066, TARGET, 72),
    areFadersStacked: hasPanel && size.height >= 370
  };
}
