import { startCleanFeed } from '../src/components/picture/cleanFeed';
import { isFeedWindow, tellFeedWindows } from '../src/components/picture/feedWindow';
import { socketUrlsOf } from '../src/services/hostConnection';

/** Starts the clean feed, if this page was opened for that and not for the app. */
export function startOtherWindow(): boolean {
  if (isFeedWindow()) startCleanFeed((path) => socketUrlsOf(location.href)(path));
  else tellFeedWindows();
  return isFeedWindow();
}
