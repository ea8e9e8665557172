import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { createContext, type Dependencies } from '../context.js';
import { jobs } from './all-jobs.js';
import type { Job } from './job.js';

function createTask(dependencies: Dependencies, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(createContext(dependencies), payload);
    } catch (error) {
      dependencies.logger.error({ error, job: job.name }, 'Job failed');
      // graphile-worker stores and logs the message, and the original can quote bound parameters.
      throw new Error(`Job failed, job=${job.name}`);
    }
  };
}

export function buildWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    logger: new Logger(
      () => (level, message) => dependencies.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    concurrency: 4,
    noHandleSignals: true,
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({ ...buildWorkerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
