/** One line for the first visit. It never goes by itself, which would move the pads. */
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { StageButton } from '../../components/StageButton';
import { reportError } from '../../lib/crashReports';
import { SPACE, useTheme } from '../../theme';
import { hintSeen } from './hintSeen';

export function Hint(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isShown, setIsShown] = useState(() => !hintSeen.read());

  useEffect(() => {
    try {
      if (isShown) hintSeen.write(true);
    } catch (error) {
      reportError(error);
    }
  }, [isShown]);

  if (!isShown) return null;
  return (
    <StageButton
      testID='pads-hint'
      label={t('pads.spokenHint')}
      actsOnLift
      onPress={() => setIsShown(false)}
      style={[styles.hint, { backgroundColor: colors.wash }]}>
      <StageText variant='caption' numberOfLines={2} style={styles.words}>
        {t('pads.hint')}
      </StageText>
      <Icon name='close' size={16} tone='link' />
    </StageButton>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  words: { flex: 1 }
});
