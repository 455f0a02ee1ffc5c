/**
 * The open preset, laid out. Turning the phone changes only styles, never the
 * tree, so that a camera that is filming stays mounted.
 */
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Instrument } from '../../audio';
import { PAD_INSET, PadGrid, useBoard } from '../../components/PadGrid';
import { isRecording } from '../../state/recorder';
import { SPACE } from '../../theme';
import { useStoredPatterns } from '../Sequencer/useStoredPatterns';
import { EffectStrip } from './EffectStrip';
import { Hint } from './Hint';
import type { PadsLayout } from './layout';
import { PadSettingsSheet } from './PadSettingsSheet';
import { TopBar } from './TopBar';
import { restoreTuning } from './tuning';

const MARGIN = SPACE.md;

export interface DeckProps {
  instrument: Instrument;
  layout: PadsLayout;
}

export function Deck({ instrument, layout }: DeckProps): ReactElement {
  const { columns, panelWidth } = layout;
  const insets = useSafeAreaInsets();
  const board = useBoard(instrument);
  const tuning = useMemo(() => restoreTuning(instrument), [instrument]);
  const [editedSlot, setEditedSlot] = useState<number | null>(null);
  useStoredPatterns(instrument);

  const handleLongPress = (slot: number): boolean => {
    if (isRecording()) return false;
    setEditedSlot(slot);
    return true;
  };

  const pads = instrument.preset.scenes.flatMap((scene) => scene.pads);
  const editedPad = editedSlot !== null && pads[editedSlot];
  const panel = panelWidth !== null && { width: panelWidth };
  return (
    <>
      <View
        style={[
          styles.deck,
          {
            marginTop: insets.top + SPACE.sm,
            marginBottom: Math.max(insets.bottom + SPACE.xs, SPACE.sm),
            marginLeft: insets.left + MARGIN,
            marginRight: insets.right + MARGIN
          }
        ]}>
        <View style={[styles.head, panel]}>
          <TopBar board={board} tuning={tuning} columns={columns} />
          <Hint />
        </View>
        <PadGrid
          board={board}
          columns={columns}
          onLongPress={handleLongPress}
          style={[
            styles.pads,
            panel && [styles.padsBeside, { left: panel.width + MARGIN }]
          ]}
        />
        <View style={panel && [panel, styles.grows]}>
          <EffectStrip
            tuning={tuning}
            faderHeight={layout.faderHeight}
            isStacked={layout.areFadersStacked}
          />
        </View>
      </View>
      {editedPad && (
        <PadSettingsSheet
          key={editedSlot}
          instrument={instrument}
          tuning={tuning}
          slot={editedSlot}
          pad={editedPad}
          onClose={() => setEditedSlot(null)}
          style={
            panel && { left: insets.left, width: panel.width + 1.5 * MARGIN }
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, gap: SPACE.sm },
  head: { gap: SPACE.sm },
  grows: { flexGrow: 1 },
  pads: { margin: -PAD_INSET },
  padsBeside: { position: 'absolute', top: 0, right: 0, bottom: 0 }
});
