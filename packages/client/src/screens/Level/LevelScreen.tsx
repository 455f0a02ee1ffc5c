/** One arcade level: a run under falling notes, which pays for its stars. */
import { type ArcadeLevel, LEVELS } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_PACK_ID, STARTER_PRESET_ID } from 'shared';

import type { Instrument } from '../../audio';
import { OpenPreset } from '../../components/OpenPreset';
import { RunStage, useRun } from '../../components/Run';
import type { ScreenProps } from '../../navigation/routes';
import { Highway } from './Highway';
import { LevelResult } from './LevelResult';
import { useReward } from './useReward';

interface LevelRunProps {
  instrument: Instrument;
  level: ArcadeLevel;
}

function LevelRun({ instrument, level }: LevelRunProps): ReactElement {
  const { t } = useTranslation();
  const [reward, claim] = useReward(level);
  const run = useRun(instrument, level, claim);
  return (
    <RunStage
      run={run}
      title={t('arcade.levelTitle', {
        order: level.order,
        name: t(`arcade.levels.${level.id}.name`)
      })}
      intro={t(`arcade.levels.${level.id}.intro`)}
      guide={<Highway run={run} />}
      result={(score) => (
        <LevelResult
          {...{ level, score, reward }}
          onClaim={claim}
          onReplay={run.start}
        />
      )}
    />
  );
}

export function LevelScreen({ route }: ScreenProps<'Level'>): ReactElement {
  const level =
    LEVELS.find(({ id }) => id === route.params.levelId) ?? LEVELS[0];
  return (
    <OpenPreset packId={STARTER_PACK_ID} presetId={STARTER_PRESET_ID}>
      {(instrument) => (
        <LevelRun key={level.id} instrument={instrument} level={level} />
      )}
    </OpenPreset>
  );
}
