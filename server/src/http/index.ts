export {
  type Caller,
  type CallingGateway,
  CurrentGateway,
  CurrentSite,
  CurrentUser,
  type MemberSite,
} from './callers.ts';
export {
  type CsvCell,
  csvReply,
  type CsvRow,
  type CsvRows,
} from './csv-reply.ts';
export { describeFault, notFound, serverBusy } from './errors.ts';
export { Handles, RequiresAccess } from './handles.ts';
export { RateLimit } from './rate-limit.ts';
