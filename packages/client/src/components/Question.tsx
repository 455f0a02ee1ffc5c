/**
 * Asks before something that cannot be undone. It is our own sheet and not
 * `Alert`, which does nothing in a browser.
 */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button, type ButtonKind } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question<Id extends string = string> {
  title: string;
  message?: string;
  /** Cancel is added. Each button's testID is `answer-<id>`. */
  answers: { id: Id; label: string; kind?: ButtonKind }[];
}

interface OpenQuestion extends Question {
  settle: (id: string | null) => void;
}

const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Resolves with the chosen answer's id, or null when cancelled. */
export function ask<Id extends string>(
  question: Question<Id>
): Promise<Id | null> {
  useOpenQuestion.getState()?.settle(null);
  return new Promise((resolve) => {
    const settle = (id: string | null): void => {
      useOpenQuestion.setState(null, true);
      resolve(id as Id | null);
    };
    useOpenQuestion.setState({ ...question, settle }, true);
  });
}

export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestion();
  if (!question) return null;
  const handleCancel = (): void => question.settle(null);
  return (
    <Sheet title={question.title} onClose={handleCancel} testID='question'>
      {question.message !== undefined && <Text>{question.message}</Text>}
      {question.answers.map(({ id, label, kind }) => (
        <Button
          key={id}
          testID={`answer-${id}`}
          label={label}
          kind={kind}
          onPress={() => question.settle(id)}
        />
      ))}
      <Button
        testID='answer-cancel'
        kind='secondary'
        label={t('common.cancel')}
        onPress={handleCancel}
      />
    </Sheet>
  );
}
