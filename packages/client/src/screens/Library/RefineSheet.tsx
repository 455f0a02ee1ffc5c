/** The order and the tempo range, tucked away so that Library stays calm. */
import { ANY_BPM, type BpmRange, PACK_SORTS } from 'logic';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from 'shared';

import {
  Button,
  Chip,
  Fill,
  Row,
  Sheet,
  Text,
  TextField
} from '../../components';
import { SPACE } from '../../theme';
import { choose, useChoices } from './filterState';
import { type BpmTexts, isBpmText, rangeOfTexts, textsOfRange } from './tempo';

/** Roughly: downtempo, house, techno and trance, bass music, drum & bass. */
const USUAL_RANGES: BpmRange[] = [
  ANY_BPM,
  { minBpm: MIN_BPM, maxBpm: 114 },
  { minBpm: 115, maxBpm: 129 },
  { minBpm: 130, maxBpm: 139 },
  { minBpm: 140, maxBpm: 159 },
  { minBpm: 160, maxBpm: MAX_BPM }
];

function Options({ label, children }: { label: string; children: ReactNode }) {
  return (
    <>
      <Text variant='section' tone='muted'>
        {label}
      </Text>
      <View role='radiogroup' aria-label={label} style={styles.options}>
        {children}
      </View>
    </>
  );
}

function TempoFields(): ReactElement {
  const { t } = useTranslation();
  const { minBpm, maxBpm } = useChoices();
  const [texts, setTexts] = useState(() => textsOfRange({ minBpm, maxBpm }));
  const [editing, setEditing] = useState<keyof BpmTexts | null>(null);

  function handleTexts(next: BpmTexts): void {
    setTexts(next);
    choose(rangeOfTexts(next));
  }

  /** "12" may be on its way to "128", so it is wrong only once it is left. */
  const isWrong = (end: keyof BpmTexts): boolean =>
    !isBpmText(texts[end]) && (editing !== end || texts[end].length === 3);

  return (
    <>
      <Options label={t('library.refine.tempo')}>
        {USUAL_RANGES.map((range) => (
          <Chip
            key={`${range.minBpm}-${range.maxBpm}`}
            testID={`tempo-${range.minBpm}-${range.maxBpm}`}
            role='radio'
            label={
              range === ANY_BPM
                ? t('library.refine.any')
                : t('library.refine.range', { ...range })
            }
            isSelected={range.minBpm === minBpm && range.maxBpm === maxBpm}
            onPress={() => handleTexts(textsOfRange(range))}
          />
        ))}
      </Options>
      <Row style={styles.fields}>
        {(['minBpm', 'maxBpm'] as const).map((end) => (
          <Fill key={end}>
            <TextField
              testID={`tempo-${end}`}
              label={t(`library.refine.${end}`)}
              placeholder={`${ANY_BPM[end]}`}
              inputMode='numeric'
              maxLength={3}
              selectTextOnFocus
              value={texts[end]}
              error={
                isWrong(end)
                  ? t('library.refine.outOfRange', { ...ANY_BPM })
                  : undefined
              }
              onChangeText={(text) => handleTexts({ ...texts, [end]: text })}
              onFocus={() => setEditing(end)}
              onBlur={() => setEditing(null)}
            />
          </Fill>
        ))}
      </Row>
    </>
  );
}

export interface RefineSheetProps {
  /** How many packs the choices leave. */
  count: number;
  onClose: () => void;
}

export function RefineSheet({
  count,
  onClose
}: RefineSheetProps): ReactElement {
  const { t } = useTranslation();
  const chosen = useChoices((choices) => choices.sort);
  return (
    <Sheet title={t('library.refine.title')} onClose={onClose}>
      <Options label={t('library.refine.sort')}>
        {PACK_SORTS.map((sort) => (
          <Chip
            key={sort}
            testID={`sort-${sort}`}
            role='radio'
            label={t(`library.refine.${sort}`)}
            isSelected={sort === chosen}
            onPress={() => choose({ sort })}
          />
        ))}
      </Options>
      <TempoFields />
      <Button
        testID='refine-done'
        label={t('library.refine.show', { count })}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  fields: { alignItems: 'flex-start', gap: SPACE.md }
});
