/** A drawing of a scene's twelve pads, some of them lit and marked. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { padColors } from '../../components/PadGrid';
import { PALETTES, PICTURE_PADS, RADIUS, SPACE } from '../../theme';
import type { WelcomeCard } from './cards';

const SHADES = PICTURE_PADS.map(padColors);
const GAP = SPACE.sm;

export function PadPicture({
  litPads,
  height
}: Pick<WelcomeCard, 'litPads'> & { height: number }): ReactElement {
  const side = Math.floor((height - 5 * GAP) / 4);
  return (
    <View aria-hidden style={[styles.grid, { width: 3 * side + 4 * GAP + 1 }]}>
      {SHADES.map(({ lit, idle, edge }, place) => {
        const glyph = litPads[place];
        const look = { backgroundColor: glyph ? lit : idle, borderColor: edge };
        return (
          <View
            key={place}
            style={[styles.pad, look, { width: side, height: side }]}>
            {glyph && (
              <Icon name={glyph} size={side / 2} color={PALETTES.dark.screen} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS.panel,
    backgroundColor: PALETTES.dark.canvas
  },
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small
  }
});
