import type {ComponentType} from 'react';
import {isDraftOfKind, type Draft, type DraftOfKind} from '../../store/draft';
import {useStoreState} from '../../store/hooks';

/** Returns a screen that renders `Content` with the open draft, while that is of `kind`. */
export function createDraftScreen<Kind extends Draft['kind']>(
  kind: Kind,
  Content: ComponentType<{draft: DraftOfKind<Kind>}>,
) {
  return function DraftScreen() {
    const draft = useStoreState(state => state.draft);
    return isDraftOfKind(draft, kind) ? <Content draft={draft} /> : null;
  };
}
