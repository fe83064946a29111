import type { StorageProblem } from '../../storage/repository';
import { COLLECTION_LABELS } from '../../utils/formatCollections';

export const PROBLEM_MESSAGES: Record<StorageProblem['type'], { cause: string; advice: string }> = {
  unreadable: {
    cause: 'Couldn’t be read',
    advice: 'Nothing has been deleted or overwritten. Try again, or close and reopen Floodlit.',
  },
  corrupt: {
    cause: 'Saved data is damaged',
    advice:
      'This list starts empty. The damaged data is kept and goes into your backups. If you have an earlier backup, restore it in Settings.',
  },
  invalidRecords: {
    cause: 'Some records are damaged',
    advice:
      'The rest loaded. The damaged ones are kept and go into your backups. If you have an earlier backup, restore it in Settings.',
  },
  newerVersion: {
    cause: 'From a newer Floodlit. Update the app',
    advice: 'Nothing has been changed. You can’t see or add to this list until you update.',
  },
};

/** "Journal entries: Couldn’t be read", or "Badges and 2 more: …" when several have a problem. */
export function summarizeProblems(problems: readonly StorageProblem[]): string {
  const [firstProblem, ...otherProblems] = problems;
  if (!firstProblem) return '';
  const { collectionName, type } = firstProblem;
  const others = otherProblems.length > 0 ? ` and ${otherProblems.length} more` : '';
  const hasOneCause = otherProblems.every((problem) => problem.type === type);
  const cause = hasOneCause ? PROBLEM_MESSAGES[type].cause : 'Couldn’t be loaded';
  return `${COLLECTION_LABELS[collectionName]}${others}: ${cause}`;
}
