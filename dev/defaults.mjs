/** The database of `npm run dev` when DATABASE_URL is not set. Tests use its server, with databases of their own. */
export const DEFAULT_DATABASE_URL = "postgres://swathline:swathline@127.0.0.1:5432/swathline_dev";
