import type {WatchStatus} from '../../sync/watchStatus';
import type {Tone} from '../../ui/colors';

/** The header's three labels. A pending state that needs the user gets the warning tone. */
export function summarizeWatchStatus({kind}: WatchStatus): {label: string; tone: Tone} {
  switch (kind) {
    case 'synced':
      return {label: 'Watch synced', tone: 'accent'};
    case 'unsupported':
    case 'not_paired':
    case 'app_not_installed':
      return {label: 'No watch', tone: 'neutral'};
    case 'sending':
    case 'out_of_range':
      return {label: 'Watch pending', tone: 'neutral'};
    default:
      return {label: 'Watch pending', tone: 'warning'};
  }
}
