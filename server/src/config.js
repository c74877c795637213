import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be set to a postgres:// URL" }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  CORS_ORIGINS: z.string().default(""),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/** Validates the environment variables. Throws an error that names each invalid variable, never its value. */
export function parseConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join("; "));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
