// Which answers a survey's results may cover, so that no two views differ by one person.

/** The fewest people behind any figure, and behind any change in one. */
export const BLOCK = 5;

const wholeBlocks = (count: number): number => Math.max(0, count - (count % BLOCK));

/**
 * How many of the earliest responses are looked at, which is also the only response count that is
 * shown. While a survey is open it moves at every fifth response. Were each question to move on
 * its own, a follow-up question would tell how the latest person answered the one before it.
 */
export function responsesInView(responseCount: number, closed: boolean): number {
  return closed && responseCount >= BLOCK ? responseCount : wholeBlocks(responseCount);
}

/**
 * How many of one question's earliest answers are released, out of those in view. A block is held
 * back while the survey is open, so that closing it adds at least that many.
 */
export function answersReleased(answerCount: number, closed: boolean): number {
  return responsesInView(closed ? answerCount : answerCount - BLOCK, closed);
}
