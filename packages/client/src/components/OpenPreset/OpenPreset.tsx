/** The body of every screen that plays a preset: all its states but the playing one. */
import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type Instrument, sound } from '../../audio';
import { SPACE, useTheme } from '../../theme';
import { BackButton } from '../BackButton';
import { Loading } from '../EmptyState';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PresetFault } from './PresetFault';
import { type EffectsOf, useOpenPreset } from './useOpenPreset';

export interface OpenPresetProps {
  packId: string;
  presetId: string;
  /** The effects to open with; neutral without it. */
  effectsOf?: EffectsOf;
  children: (instrument: Instrument) => ReactNode;
}

/** A browser starts sound only once a finger has lifted, so this is a press. */
function TapToStart({ instrument }: { instrument: Instrument }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isHeld = useSyncExternalStore(
    (onChange) => instrument.on('status', onChange),
    () => instrument.status() === 'held'
  );
  if (!isHeld) return null;
  return (
    <SafeAreaView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <Tappable
        testID='tap-to-start'
        onPress={() => sound.wake()}
        style={styles.cover}>
        <Icon name='play' size={56} isFilled />
        <Text variant='heading'>{t('pads.open.tapToStart')}</Text>
      </Tappable>
      <BackButton style={styles.back} />
    </SafeAreaView>
  );
}

export function OpenPreset({
  packId,
  presetId,
  effectsOf,
  children
}: OpenPresetProps): ReactElement {
  const [opening, reopen] = useOpenPreset(packId, presetId, effectsOf);

  if (opening.kind === 'open') {
    return (
      <>
        {children(opening.instrument)}
        <TapToStart instrument={opening.instrument} />
      </>
    );
  }
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.waiting}>
      <BackButton style={styles.back} />
      {opening.kind === 'loading' ? (
        <Loading />
      ) : (
        <PresetFault packId={packId} fault={opening} onRetry={reopen} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
  back: { alignSelf: 'flex-start', marginTop: SPACE.sm },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md
  }
});
