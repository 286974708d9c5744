import {
  bodySchema,
  municipalitySchema,
  provinceSchema,
  specialtySchema,
} from '../catalogue/schemas';
import { instantSchema, optionalText, requiredText } from '../common/schemas';
import { z } from '../common/zod';

export const teacherStatusSchema = z.enum(
  ['active', 'awaiting'],
  'Elige tu situación'
);
export type TeacherStatus = z.infer<typeof teacherStatusSchema>;

export const notifySchema = z.object({
  calls: z.boolean(),
  rides: z.boolean(),
  swaps: z.boolean(),
});
export type NotifySettings = z.infer<typeof notifySchema>;

export const profileInputSchema = z.object({
  displayName: requiredText(80).refine(
    name => !name.includes('@'),
    'Escribe tu nombre, no tu correo: otros docentes lo verán'
  ),
  province: provinceSchema,
  body: bodySchema,
  specialty: specialtySchema,
  status: teacherStatusSchema,
  schoolName: optionalText(200),
  municipality: municipalitySchema.nullish(),
  /** Switches that are left out keep their value, which starts on. */
  notify: notifySchema.partial().optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  province: z.string(),
  body: z.string(),
  specialty: z.string(),
  status: teacherStatusSchema,
  schoolName: z.string().nullable(),
  municipality: z.string().nullable(),
  municipalityName: z.string().nullable(),
  isEditor: z.boolean(),
  pushToken: z.string().nullable(),
  notify: notifySchema,
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const pushTokenSchema = z.object({
  pushToken: requiredText(300).nullable(),
});

/** Everything the app needs to decide where a signed-in teacher lands. */
export const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  isEditor: z.boolean(),
  hasPassword: z.boolean(),
  disclaimer: z.object({
    version: z.string(),
    acceptedAt: instantSchema,
    isCurrent: z.boolean(),
  }),
  /** Null until onboarding is done. */
  profile: profileSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
