import winston from 'winston';

export type Logger = winston.Logger;

export const createLogger = (level: string, stream: NodeJS.WritableStream = process.stdout) =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: new winston.transports.Stream({ stream }),
  });

/** What of an error may be logged. Its other properties can hold a row, a body or a token. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return {};
  return { code: (error as NodeJS.ErrnoException).code, stack: error.stack };
}
