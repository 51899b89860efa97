interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

interface Report {
  event_id?: string;
  timestamp?: number;
  platform?: string;
  release?: string;
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] };
}

/** A line of an error's message can pass for a frame, but it has no place in a script. */
const isCode = ({ filename = '', lineno }: Frame) =>
  Boolean(lineno) && /\.(m?js|(js)?bundle)$/.test(filename);

/**
 * Builds each report anew from the error's type and its place in the code. Messages, requests,
 * breadcrumbs and whatever a later SDK adds are left behind, since any of them may quote a lesson.
 */
export const scrubbed =
  (app: string) =>
  ({ event_id, timestamp, platform, release, exception }: Report) => ({
    type: undefined,
    event_id,
    timestamp,
    platform,
    release,
    tags: { app },
    exception: {
      values: exception?.values?.map(({ type, stacktrace }) => ({
        type,
        stacktrace: {
          frames: stacktrace?.frames
            ?.filter(isCode)
            .map(({ filename, function: name, lineno, colno }) => ({
              filename,
              function: name,
              lineno,
              colno,
            })),
        },
      })),
    },
  });
