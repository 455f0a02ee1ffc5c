/** A lesson on the arcade's stage. Its result leads on, or after a miss to another try. */
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tutorial } from 'shared';

import type { Instrument } from '../../audio';
import { Button } from '../../components';
import { RunResult, RunStage, useRun } from '../../components/Run';
import { NextButton } from '../Tutorials/NextButton';
import { ListButton } from './ListButton';

export interface LessonRunProps {
  instrument: Instrument;
  tutorial: Tutorial;
}

export function LessonRun({
  instrument,
  tutorial
}: LessonRunProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, summary, chart, backing } = tutorial;
  const piece = useMemo(
    () => ({ chart: chart ?? [], backing }),
    [chart, backing]
  );
  const run = useRun(instrument, piece);
  return (
    <RunStage
      run={run}
      title={title}
      intro={`${summary} ${t('tutorials.lesson.howTo')}`.trim()}
      result={(score) => {
        const isPassed = score.stars > 0;
        return (
          <RunResult score={score}>
            <NextButton
              tutorialId={id}
              kind={isPassed ? 'primary' : 'secondary'}
            />
            <Button
              testID='lesson-again'
              kind={isPassed ? 'secondary' : 'primary'}
              label={t('tutorials.lesson.again')}
              onPress={run.start}
            />
            <ListButton />
          </RunResult>
        );
      }}
    />
  );
}
