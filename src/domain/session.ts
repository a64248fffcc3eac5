import type { Answer } from './attempt';
import type { LocalDate } from './localDate';
import type { Question } from './questions';

/**
 * - `presenting`: the clip is playing for the first time.
 * - `heard`: it played to its end.
 * - `interrupted`: it was cut off.
 * - `unplayable`: it is missing or corrupt, so the item is not scored.
 */
type ItemStatus = 'presenting' | 'heard' | 'interrupted' | 'unplayable' | 'answered';

export type SessionState = {
  questions: Question[];
  /** Questions that a `replace` action removed. */
  discardedQuestions: Question[];
  itemIndex: number;
  status: ItemStatus;
  /** When `status` last changed; the response time counts from it. */
  statusChangedAt: number;
  consecutiveFailureCount: number;
  answers: Answer[];
  isFinished: boolean;
};

export type SessionEvent =
  | { type: 'endClip'; status: 'heard' | 'interrupted' | 'unplayable' }
  | { type: 'answer'; chosenId: string | null; date: LocalDate }
  | { type: 'replace'; question: Question }
  | { type: 'restartClip' }
  | { type: 'advance' };

/** `itemIndex` names the item that the action is for, so that a late action is ignored. */
export type SessionAction = SessionEvent & { itemIndex: number; timestamp: number };

const ALLOWED_STATUSES: Record<SessionEvent['type'], ItemStatus[]> = {
  endClip: ['presenting', 'heard', 'interrupted'],
  answer: ['presenting', 'heard', 'interrupted'],
  replace: ['interrupted', 'unplayable'],
  restartClip: ['interrupted'],
  advance: ['answered', 'unplayable'],
};

export function createSession(questions: Question[], timestamp: number): SessionState {
  return {
    questions,
    discardedQuestions: [],
    itemIndex: 0,
    status: 'presenting',
    statusChangedAt: timestamp,
    consecutiveFailureCount: 0,
    answers: [],
    isFinished: questions.length === 0,
  };
}

export function getCurrentAnswer({ answers, itemIndex }: SessionState): Answer | undefined {
  return answers.find((answer) => answer.itemIndex === itemIndex);
}

export function reduceSession(state: SessionState, action: SessionAction): SessionState {
  const { itemIndex, timestamp } = action;
  const question = state.questions[itemIndex];
  const isCurrent = question && !state.isFinished && itemIndex === state.itemIndex;
  if (!isCurrent || !ALLOWED_STATUSES[action.type].includes(state.status)) return state;

  const next = { ...state, statusChangedAt: timestamp };
  switch (action.type) {
    case 'endClip':
      return {
        ...next,
        status: action.status,
        consecutiveFailureCount:
          action.status === 'unplayable' ? state.consecutiveFailureCount + 1 : 0,
      };
    case 'answer': {
      const answer: Answer = {
        itemIndex,
        phraseId: question.phrase.id,
        chosenId: action.chosenId,
        isCorrect: action.chosenId === question.meaning.id,
        responseMs: Math.max(0, timestamp - state.statusChangedAt),
        answeredAt: timestamp,
        date: action.date,
      };
      return { ...next, status: 'answered', answers: [...state.answers, answer] };
    }
    case 'replace':
      return {
        ...next,
        status: 'presenting',
        questions: state.questions.map((item) => (item === question ? action.question : item)),
        discardedQuestions: [...state.discardedQuestions, question],
      };
    case 'restartClip':
      return { ...next, status: 'presenting' };
    case 'advance':
      return itemIndex === state.questions.length - 1
        ? { ...next, isFinished: true }
        : { ...next, status: 'presenting', itemIndex: itemIndex + 1 };
  }
}
