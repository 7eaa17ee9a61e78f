export interface NewVersion {
  /** It was downloaded during an earlier visit, so the planner has only just arrived. */
  wasWaiting: boolean;
  /** Makes it the version that the next load gets. */
  activate: () => Promise<void>;
  restart: () => void;
}

/** Has a browser keep the app's files, and reports each new version of them. A phone's build has its own. */
export function keepOfflineCopy(_onNewVersion: (version: NewVersion) => void): void {}
