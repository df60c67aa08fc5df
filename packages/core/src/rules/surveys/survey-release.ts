// Which answers a survey's results may cover, so that no two views differ by one person.
import type { Question } from '../../contract/survey-questions';

/** The fewest people behind any figure, and behind any change in one. */
export const BLOCK = 5;

/** The only response count that is shown. While a survey is open it moves at every fifth. */
export function responsesShown(responseCount: number, closed: boolean): number {
  if (responseCount < BLOCK) return 0;
  return closed ? responseCount : responseCount - (responseCount % BLOCK);
}

/**
 * How many of the earliest responses the figures may depend on. A block is held back while the
 * survey is open, so that closing it adds at least that many.
 */
export function responsesCounted(responseCount: number, closed: boolean): number {
  return responsesShown(closed ? responseCount : responseCount - BLOCK, closed);
}

/**
 * How many of one question's earliest answers are released, out of those in the counted responses.
 * A question that some skip or never see takes the rule again, among its own answers. It must not
 * look past the counted responses: the moment at which a follow-up question moved would then tell
 * how the latest person had answered the one before it.
 */
export function answersReleased(
  { required, showIf }: Pick<Question, 'required' | 'showIf'>,
  answerCount: number,
  closed: boolean,
): number {
  return required && !showIf ? answerCount : responsesCounted(answerCount, closed);
}
