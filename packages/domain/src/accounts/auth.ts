import { isStorable } from '../common/schemas';
import { z } from '../common/zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email('El correo electrónico no es válido'));

const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .refine(isStorable, 'La contraseña contiene caracteres no válidos');

const versionSchema = z.string().min(1).max(40);

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type LoginInput = z.infer<typeof loginSchema>;

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  disclaimerVersion: versionSchema,
});
export type SignupInput = z.infer<typeof signupSchema>;

export const googleLoginSchema = z.object({
  idToken: z.string().min(1).max(8192),
  disclaimerVersion: versionSchema.optional(),
});
export type GoogleLoginInput = z.infer<typeof googleLoginSchema>;

export const emailOnlySchema = z.object({ email: emailSchema });
export type EmailOnlyInput = z.infer<typeof emailOnlySchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;

export const passwordResetSchema = z.object({
  token: z.string().min(1).max(200),
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;

export const acceptanceSchema = z.object({ disclaimerVersion: versionSchema });

export const sessionSchema = z.object({
  token: z.string(),
  uid: z.string(),
  isEditor: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The ways to sign in that a server offers. */
export const authOptionsSchema = z.object({
  localMode: z.boolean(),
  passwordReset: z.boolean(),
  googleClientIds: z.object({
    web: z.string().nullable(),
    ios: z.string().nullable(),
    android: z.string().nullable(),
  }),
  sampleTeachers: z.array(
    z.object({ email: z.string(), name: z.string(), description: z.string() })
  ),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;
