import type { Answer } from '../../domain/attempt';
import type { Meaning } from '../../domain/content';
import type { Question } from '../../domain/questions';

export type ChoiceState = 'open' | 'correct' | 'incorrect' | 'unchosen';

export type ChoicesProps = {
  question: Question;
  /** Marks the right choice and `answer`'s, and disables all four. */
  isRevealed: boolean;
  answer?: Answer;
  onSelect: (meaningId: string) => void;
};

export function getChoiceState(choice: Meaning, props: ChoicesProps): ChoiceState {
  if (!props.isRevealed) return 'open';
  if (choice.id === props.question.meaning.id) return 'correct';
  return choice.id === props.answer?.chosenId ? 'incorrect' : 'unchosen';
}
