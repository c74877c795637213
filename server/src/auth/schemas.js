import { z } from "zod";

export const settingsSchema = z
  .object({ language: z.enum(["en", "zh"]), units: z.enum(["metric", "imperial"]) })
  .meta({ id: "Settings" });

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(1024) })
  .meta({ id: "LoginRequest" });

export const loginResponseSchema = z
  .object({ token: z.string(), user: z.object({ id: z.guid(), email: z.string(), ...settingsSchema.shape }) })
  .meta({ id: "LoginResponse" });
