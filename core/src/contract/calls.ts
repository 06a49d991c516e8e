import type { z } from 'zod';
import type { CsvFile } from './route.ts';
import type { routes } from './routes.ts';

type Routes = typeof routes;
export type RouteName = keyof Routes;

type RoutesLike<Shape> = {
  [Name in RouteName]: Routes[Name] extends Shape ? Name : never;
}[RouteName];

export type GatewayRouteName = RoutesLike<{ access: 'gateway' }>;
export type UploadRouteName = RoutesLike<{ body: CsvFile }>;
export type DownloadRouteName = RoutesLike<{ reply: CsvFile }>;
/** The routes that the app calls with JSON both ways. */
export type JsonRouteName = Exclude<
  RouteName,
  GatewayRouteName | UploadRouteName | DownloadRouteName
>;

type ParamsIn<Path> = Path extends `${string}:${infer Param}/${infer Rest}`
  ? Param | ParamsIn<Rest>
  : Path extends `${string}:${infer Param}`
    ? Param
    : never;

export type ParamsOf<Name extends RouteName> = Record<
  ParamsIn<Routes[Name]['path']>,
  string
>;

/** A route's query once it has been checked. */
export type QueryOf<Name extends RouteName> = Routes[Name] extends {
  query: infer Query extends z.ZodType;
}
  ? z.output<Query>
  : undefined;

/** A route's body once it has been checked. */
export type BodyOf<Name extends RouteName> = Routes[Name] extends {
  body: infer Body extends z.ZodType;
}
  ? z.output<Body>
  : undefined;

export type ReplyOf<Name extends RouteName> = Routes[Name] extends {
  reply: infer Reply extends z.ZodType;
}
  ? z.output<Reply>
  : undefined;

/** What a caller hands in: the ids of the path by name, `query` and `body`. */
export type RequestOf<Name extends RouteName> = ParamsOf<Name> &
  (Routes[Name] extends { query: infer Query extends z.ZodType }
    ? { query: z.input<Query> }
    : unknown) &
  (Routes[Name] extends { body: infer Body extends z.ZodType }
    ? { body: z.input<Body> }
    : unknown);

/** One function a route, as in `calls.getLive({ siteId })`. */
export type Calls<Names extends RouteName = JsonRouteName> = {
  [Name in Names]: keyof RequestOf<Name> extends never
    ? () => Promise<ReplyOf<Name>>
    : (request: RequestOf<Name>) => Promise<ReplyOf<Name>>;
};
