/** One pad's settings. They apply as they change, and the pads in view stay playable. */
import { useFocusEffect } from '@react-navigation/native';
import { sceneOfSlot } from 'logic';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  type StyleProp,
  StyleSheet,
  type ViewStyle
} from 'react-native';
import type { Pad } from 'shared';

import type { Instrument } from '../../audio';
import { Fill, Icon, Row, SheetPanel, SwitchTrack } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { padColors } from '../../components/PadGrid';
import {
  StageButton,
  type StageButtonProps
} from '../../components/StageButton';
import { SwipeFader } from '../../components/SwipeFader';
import { SPACE, useTheme } from '../../theme';
import { MuteGroups } from './MuteGroups';
import type { Tuning } from './tuning';
import { usePadSettings } from './usePadSettings';

export interface PadSettingsSheetProps {
  instrument: Instrument;
  tuning: Tuning;
  slot: number;
  pad: Pad;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** Android's Back closes the sheet, rather than the preset with its music. */
function useBackToClose(onClose: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => back.remove();
    }, [onClose])
  );
}

function LinkButton(props: StageButtonProps): ReactElement {
  return (
    <StageButton actsOnLift {...props}>
      <StageText variant='strong' tone='link'>
        {props.label}
      </StageText>
    </StageButton>
  );
}

export function PadSettingsSheet(props: PadSettingsSheetProps): ReactElement {
  const { instrument, tuning, slot, pad, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const editor = usePadSettings(instrument, tuning, slot, pad);
  const { volume, muteGroup, inCrossfade } = editor.settings;
  const letter = t(`pads.sceneLetter.${sceneOfSlot(slot)}`);
  useBackToClose(onClose);
  const title = t('pads.settings.title', { name: pad.name });
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <SheetPanel
      testID='pad-settings'
      role='dialog'
      aria-label={title}
      style={[styles.sheet, props.style]}>
      <Row>
        <StageButton
          testID='pad-settings-play'
          label={t('pads.settings.play', { name: pad.name })}
          onPress={() => instrument.hit(slot)}
          style={{ backgroundColor: padColors(pad.color).lit }}>
          <Icon name={pad.mode} tone='canvas' />
        </StageButton>
        <Fill>
          <StageText role='heading' variant='title'>
            {pad.name}
          </StageText>
          <StageText variant='caption' tone='muted'>
            {t('pads.scene', { letter })}
          </StageText>
        </Fill>
        <LinkButton
          testID='pad-settings-reset'
          label={t('pads.reset')}
          disabled={!editor.isChanged}
          onPress={editor.reset}
        />
        <LinkButton
          testID='pad-settings-done'
          label={t('common.done')}
          onPress={onClose}
        />
      </Row>
      <SwipeFader
        testID='pad-volume'
        label={t('pads.settings.volume')}
        value={volume}
        min={0}
        max={100}
        neutral={pad.volume}
        origin={0}
        stride={5}
        format={String}
        onChange={(next) => editor.audition({ volume: next })}
        onSettle={(next) => editor.edit({ volume: next })}
        style={{ backgroundColor: colors.canvas }}
      />
      <MuteGroups
        value={muteGroup}
        onChange={(next) => editor.edit({ muteGroup: next })}
      />
      <StageButton
        testID='pad-in-crossfade'
        label={t('pads.settings.inCrossfade')}
        isSelected={inCrossfade}
        onPress={() => editor.edit({ inCrossfade: !inCrossfade })}
        style={styles.switch}>
        <Fill>
          <StageText variant='strong'>
            {t('pads.settings.inCrossfade')}
          </StageText>
        </Fill>
        <SwitchTrack isOn={inCrossfade} />
      </StageButton>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', bottom: 0, paddingTop: SPACE.md },
  switch: { flexDirection: 'row', backgroundColor: 'transparent' }
});
