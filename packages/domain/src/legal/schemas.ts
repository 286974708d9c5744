import { z } from '../common/zod';

/** Who runs a copy of Trayecto, from its settings. */
export const operatorSchema = z.object({
  name: z.string(),
  contact: z.string(),
});
export type Operator = z.infer<typeof operatorSchema>;

const legalSectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  paragraphs: z.array(z.string()),
  links: z.array(z.object({ label: z.string(), url: z.string() })).optional(),
});
export type LegalSection = z.infer<typeof legalSectionSchema>;

/** The disclaimer with the full page that its version stands for. */
export const legalTextSchema = z.object({
  version: z.string(),
  title: z.string(),
  text: z.string(),
  sections: z.array(legalSectionSchema),
});
export type LegalText = z.infer<typeof legalTextSchema>;
