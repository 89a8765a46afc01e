import type {ReactElement} from 'react';
import {
  filterByKind,
  SUGGESTION_KINDS,
  type Suggestion,
} from '../suggestionKinds';
import type {CleanupSession} from '../useCleanupSession';
import {DuplicateCard} from './DuplicateCard';
import {FestivalCard} from './FestivalCard';
import {LocationCard} from './LocationCard';
import {MergeCard} from './MergeCard';
import {QueueProgress} from './QueueProgress';
import {SplitCard} from './SplitCard';
import type {CardProps} from './SuggestionCard';

function KindCard({suggestion, ...cardProps}: CardProps): ReactElement {
  switch (suggestion.kind) {
    case 'duplicate':
      return <DuplicateCard suggestion={suggestion} {...cardProps} />;
    case 'merge':
      return <MergeCard suggestion={suggestion} {...cardProps} />;
    case 'split':
      return <SplitCard suggestion={suggestion} {...cardProps} />;
    case 'festival':
      return <FestivalCard suggestion={suggestion} {...cardProps} />;
    case 'location':
      return <LocationCard suggestion={suggestion} {...cardProps} />;
  }
}

interface SuggestionQueueProps {
  suggestions: Suggestion[];
  session: CleanupSession;
}

/** The progress, then the next suggestion of each kind. */
export function SuggestionQueue({
  suggestions,
  session,
}: SuggestionQueueProps): ReactElement {
  const doneSuggestions = session.steps.flatMap(step => step.suggestions);
  return (
    <>
      <QueueProgress
        doneCount={doneSuggestions.length}
        openCount={suggestions.length}
      />
      {SUGGESTION_KINDS.map(kind => {
        const queue = filterByKind(suggestions, kind);
        const doneCount = filterByKind(doneSuggestions, kind).length;
        return (
          queue[0] && (
            <KindCard
              key={kind}
              suggestion={queue[0]}
              position={doneCount + 1}
              totalCount={doneCount + queue.length}
              session={session}
            />
          )
        );
      })}
    </>
  );
}
