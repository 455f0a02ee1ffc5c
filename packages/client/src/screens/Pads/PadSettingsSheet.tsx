/** One pad's settings. They apply as they change, and the pads in view stay playable. */
import { sceneOfSlot } from 'logic';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  MUTE_GROUP_COUNT,
  type PadSettings,
  padSettingsSchema,
  PADS_PER_SCENE
} from 'shared';

import type { Instrument } from '../../audio';
import { Fill, Row, SheetPanel, SwitchTrack } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { padColors } from '../../components/PadGrid';
import { StageButton } from '../../components/StageButton';
import { SwipeFader } from '../../components/SwipeFader';
import { SPACE, useTheme } from '../../theme';
import type { Tuning } from './tuning';

const GROUPS = Array.from(
  { length: MUTE_GROUP_COUNT + 1 },
  (_, group) => group
);

export interface PadSettingsSheetProps {
  instrument: Instrument;
  tuning: Tuning;
  slot: number;
  onClose: () => void;
  style: ViewStyle;
}

export function PadSettingsSheet(props: PadSettingsSheetProps): ReactElement {
  const { instrument, tuning, slot, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scene = sceneOfSlot(slot);
  const pad = instrument.preset.scenes[scene].pads[slot % PADS_PER_SCENE];
  const packs = padSettingsSchema.parse(pad);
  const [changed, setChanged] = useState(tuning.changedPad(slot));
  const settings = changed ?? packs;

  const apply = (next: PadSettings | undefined): void => {
    instrument.setPadSettings(slot, next ?? packs);
    tuning.keepPad(slot, next);
    setChanged(next);
  };
  const edit = (change: Partial<PadSettings>): void =>
    apply({ ...(tuning.changedPad(slot) ?? packs), ...change });

  const well = { backgroundColor: colors.canvas };
  return (
    <SheetPanel testID='pad-settings' style={[styles.sheet, props.style]}>
      <Row>
        <Fill>
          <StageText
            role='heading'
            variant='title'
            style={{ color: pad && padColors(pad.color).lit }}>
            {t('pads.settings.title', {
              name: pad?.name,
              letter: t(`pads.sceneLetter.${scene}`)
            })}
          </StageText>
        </Fill>
        <StageButton
          testID='pad-settings-reset'
          label={t('pads.reset')}
          disabled={!changed}
          onPress={() => apply(undefined)}>
          <StageText variant='strong' tone='link'>
            {t('pads.reset')}
          </StageText>
        </StageButton>
        <StageButton
          testID='pad-settings-done'
          label={t('common.done')}
          actsOnLift
          onPress={onClose}>
          <StageText variant='strong' tone='link'>
            {t('common.done')}
          </StageText>
        </StageButton>
      </Row>
      <SwipeFader
        testID='pad-volume'
        label={t('pads.settings.volume')}
        value={settings.volume}
        min={0}
        max={100}
        neutral={packs.volume}
        origin={0}
        stride={5}
        format={String}
        onChange={(volume) =>
          instrument.setPadSettings(slot, { ...settings, volume })
        }
        onSettle={(volume) => edit({ volume })}
        style={well}
      />
      <Row style={styles.wrapping}>
        <StageText variant='strong' style={styles.label}>
          {t('pads.settings.muteGroup')}
        </StageText>
        <Row style={styles.groups}>
          {GROUPS.map((muteGroup) => {
            const isSelected = muteGroup === settings.muteGroup;
            const name = muteGroup || t('pads.settings.noGroup');
            return (
              <StageButton
                key={muteGroup}
                testID={`mute-group-${muteGroup}`}
                label={t('pads.settings.group', { name })}
                isSelected={isSelected}
                onPress={() => edit({ muteGroup })}
                style={[styles.group, !isSelected && well]}>
                <StageText
                  variant='strong'
                  tone={isSelected ? 'onAccent' : 'text'}>
                  {name}
                </StageText>
              </StageButton>
            );
          })}
        </Row>
      </Row>
      <StageButton
        testID='pad-in-crossfade'
        label={t('pads.settings.inCrossfade')}
        isSelected={settings.inCrossfade}
        onPress={() => edit({ inCrossfade: !settings.inCrossfade })}
        style={styles.switch}>
        <StageText variant='strong' style={styles.label}>
          {t('pads.settings.inCrossfade')}
        </StageText>
        <SwitchTrack isOn={settings.inCrossfade} />
      </StageButton>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', bottom: 0, paddingTop: SPACE.xs },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  groups: { flexGrow: 4, gap: SPACE.xs },
  group: { flexGrow: 1 },
  switch: { flexDirection: 'row', backgroundColor: 'transparent' }
});
