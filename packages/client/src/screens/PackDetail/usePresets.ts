/** A pack's presets, and the way into the pad screen. */
import { useNavigation } from '@react-navigation/native';
import { playablePresetIds } from 'logic';
import type { Pack } from 'shared';

import { sound } from '../../audio';
import { notePresetUsed, useUsedPresetIds } from '../../data/packs';
import { useWallet } from '../../data/wallet';

export interface Presets {
  /** Those that open once the pack is downloaded. Open goes to the first. */
  playableIds: string[];
  lastUsedId?: string;
  open: (presetId: string) => void;
}

export function usePresets(pack: Pack): Presets {
  const navigation = useNavigation();
  const usedIds = useUsedPresetIds();
  const playableIds = playablePresetIds(
    pack,
    useWallet().wonPresetIds,
    usedIds
  );
  return {
    playableIds,
    lastUsedId: playableIds.find((id) => usedIds.includes(id)),
    open(presetId) {
      sound.wake();
      notePresetUsed(presetId);
      navigation.navigate('Pads', { packId: pack.id, presetId });
    }
  };
}
