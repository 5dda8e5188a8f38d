const PREFIX = 'activity:';

/** The `sourceRef` of a task that follows up on an activity. */
export const activityRef = (activityId: string) => PREFIX + activityId;

export const activityIdIn = (sourceRef: string | null) =>
  sourceRef?.startsWith(PREFIX) ? sourceRef.slice(PREFIX.length) : null;
