import {
  CALLABLE_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
  LANGUAGES,
  type CallableName,
} from '@tidystamp/domain';
import { mapValues } from 'es-toolkit';
import {
  onCall,
  onRequest,
  type CallableFunction,
  type HttpsFunction,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { CALLABLE_HANDLERS } from './callableHandlers';
import type { Dependencies } from './dependencies';
import { INVITE_PAGE_HEADERS, renderInvitePage } from './invites/renderInvitePage';
import { runSlotJob, SLOT_JOB_TIMEOUT_SECONDS } from './slots/runSlotJob';

const ACCOUNT_DELETION_TIMEOUT_SECONDS = 3_600;

type CloudFunctions = Record<CallableName, CallableFunction<unknown, unknown>> & {
  serveInvitePage: HttpsFunction;
  runSlotJob: ScheduleFunction;
};

export function createFunctions(dependencies: Dependencies): CloudFunctions {
  const region = FUNCTIONS_REGION;
  return {
    ...mapValues(CALLABLE_HANDLERS, (handleCall, name) => {
      const timeoutSeconds =
        name === 'deleteAccount' ? ACCOUNT_DELETION_TIMEOUT_SECONDS : CALLABLE_TIMEOUT_SECONDS;
      return onCall<unknown, unknown>({ region, memory: '512MiB', timeoutSeconds }, (call) =>
        handleCall(call, dependencies),
      );
    }),

    serveInvitePage: onRequest({ region }, (request, response) => {
      const language = LANGUAGES.find((candidate) => candidate === request.query.lang) ?? 'en';
      const html = renderInvitePage(language, dependencies.getInviteSettings());
      response.set(INVITE_PAGE_HEADERS).send(html);
    }),

    runSlotJob: onSchedule(
      { region, schedule: '*/5 * * * *', memory: '1GiB', timeoutSeconds: SLOT_JOB_TIMEOUT_SECONDS },
      () => runSlotJob(dependencies),
    ),
  };
}
